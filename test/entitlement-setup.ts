import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { Transaction } from '@/database/database';
import { insertAircraftFixture, insertTripFixture } from '../dev/fixtures';
import { settleApp } from './render-app';

export const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Stores tripCount trips, in a trial that began elapsedDayCount days ago. */
export async function insertTrialUsage(
  transaction: Transaction,
  { elapsedDayCount, tripCount }: { elapsedDayCount: number; tripCount: number },
) {
  await transaction.run('UPDATE entitlement SET first_launch_at = :firstLaunchAt', {
    firstLaunchAt: transaction.now - elapsedDayCount * MS_PER_DAY,
  });
  const aircraftId = await insertAircraftFixture(transaction);
  for (let index = 0; index < tripCount; index += 1) {
    await insertTripFixture(transaction, { aircraftId });
  }
}

/** Calls the AppState listeners that are still subscribed. The preset's mock only records them. */
export async function enterForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    calls.forEach(([type, listener], index) => {
      const isRemoved = results[index]?.value.remove.mock.calls.length > 0;
      if (type === 'change' && !isRemoved) listener('active');
    });
  });
  await settleApp();
}
