import { screen } from '@testing-library/react-native';
import { saveBeginCounters } from '@/database/trip-counters';
import { getTripSheet } from '@/database/trip-sheet';
import { insertAircraftFixture } from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import { createUniformCounters, insertFlownTrip } from '../../../../test/trip-store';
import { fillField, pressButton } from '../../../../test/user-actions';

/** Opens the begin values from the editor of a trip whose aircraft is at 1200.0 hours. */
async function openBeginValues(beginHourTenths = 12_000) {
  const app = await renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      const tripId = await insertFlownTrip(transaction, { aircraftId });
      await saveBeginCounters(transaction, tripId, createUniformCounters(beginHourTenths));
      return tripId;
    },
    getRoutes: (tripId) => [{ name: 'Trip', params: { tripId, opensDetails: true } }],
  });
  await pressButton(/^Begin values/);
  return { readSheet: () => app.read((reader) => getTripSheet(reader, app.seeded)) };
}

it('shows the overridden note on the trip after Done', async () => {
  await openBeginValues();
  await fillField('Airframe hours', '1212.3');
  await pressButton('Done');
  await screen.findByRole('heading', { name: 'Trip 2027-001' });

  expect(await screen.findByText('Overridden: +12.3 h')).toBeVisible();
});

it('applies the same difference to each engine', async () => {
  const app = await openBeginValues();
  await fillField('Airframe hours', '1212.3');
  await pressButton('Same difference for each engine');
  await pressButton('Done');

  expect((await app.readSheet()).beginCounters).toEqual(createUniformCounters(12_123));
});

it('stores no override on a blur or on leaving the screen', async () => {
  const app = await openBeginValues();
  await fillField('Airframe hours', '1212.3');
  await pressButton('Back');

  expect((await app.readSheet()).overrideBaseline).toBeNull();
});

it('resets an override to the totals of the aircraft', async () => {
  const app = await openBeginValues(12_123);
  await pressButton("Reset to the aircraft's totals");
  await pressButton('Reset');

  expect((await app.readSheet()).beginCounters).toEqual(createUniformCounters(12_000));
});
