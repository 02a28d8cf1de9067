// NOT_BUILT
import type { FakeFileStorage } from '../dev/fakes/FakeFileStorage';

export function createTestReportServices(_files: FakeFileStorage, _platform: 'ios' | 'android') {
  return { printer: {}, messaging: {}, ReportPreview: () => null };
}
