// NOT_BUILT
import type { Services } from '@/services/services';
import type { ReactNode } from 'react';
import type { FakeFileStorage } from '../fakes/FakeFileStorage';

export function createBrowserReportServices(
  _files: FakeFileStorage,
): Pick<Services, 'printer' | 'messaging' | 'ReportPreview'> & { systemScreens: ReactNode } {
  return { printer: {}, messaging: {}, ReportPreview: () => null, systemScreens: null };
}
