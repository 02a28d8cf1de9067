import { createElement } from 'react';
import type { Appearance } from '@/domain/settings';
import type { AppContext } from '@/operations/app-context';
import { openAppContext } from '@/operations/open-app-context';
import type { DatePickerProps } from '@/services/date-picker';
import type { Services } from '@/services/services';
import { FakeBilling } from '../dev/FakeBilling';
import { FakeFileStorage } from '../dev/fakes/FakeFileStorage';
import { createTestBackupServices } from './backup-services';
import { createTestImageServices } from './image-services';
import { createTestReportServices } from './report-services';

export type TestPlatform = 'ios' | 'android';

/** 2027-01-10 17:00Z, which is noon in the default test zone. */
export const TEST_NOW = Date.parse('2027-01-10T17:00:00Z');

function TestDatePicker(props: DatePickerProps) {
  return createElement('DatePicker', { ...props, testID: 'date-picker' });
}

/** Fakes of a device that behave as platform does. Set clock.now to move the time. */
export function createTestServices(platform: TestPlatform = 'ios') {
  const clock = { now: TEST_NOW };
  const haptics = { tapCount: 0 };
  const openedUrls: string[] = [];
  const files = new FakeFileStorage();
  let idCount = 0;
  const services = {
    getNow: () => clock.now,
    createId: () => `id-${String(++idCount).padStart(6, '0')}`,
    locale: { decimalSeparator: '.', regionCode: 'US', currencyCode: 'USD' },
    appVersion: '1.0.0',
    playHapticTap: () => {
      haptics.tapCount += 1;
    },
    setNativeAppearance: (_appearance: Appearance): void => undefined,
    openUrl: async (url: string) => {
      openedUrls.push(url);
    },
    openSystemSettings: async () => {
      openedUrls.push('app-settings:');
    },
    files,
    ...createTestBackupServices(files),
    ...createTestImageServices(files, platform),
    ...createTestReportServices(files, platform),
    billing: new FakeBilling(() => clock.now),
    DatePicker: TestDatePicker,
  } satisfies Services;
  return { ...services, clock, haptics, openedUrls };
}

export type TestServices = ReturnType<typeof createTestServices>;
export type TestContext = AppContext & { services: TestServices };

/** Opens a fresh install without rendering, for tests of repositories and operations. */
export async function openTestContext(services = createTestServices()): Promise<TestContext> {
  return { ...(await openAppContext(services)), services };
}
