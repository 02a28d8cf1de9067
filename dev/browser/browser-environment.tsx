import { createDeviceSystem } from '@/services/device/system';
import type { Services } from '@/services/services';
import type { DevEnvironment } from '../DevApp';
import { FakeBilling } from '../FakeBilling';
import type { DataSetName } from '../data-sets';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserBackupServices } from './backup-services';
import { loadBrowserFileStorage } from './file-storage';
import { createBrowserImageServices } from './image-services';
import { createPreviewControls } from './preview-controls';
import { createBrowserReportServices } from './report-services';
import { addTransactionLock } from './transaction-lock';

/** Fakes each capability that a browser lacks. "?data=empty" selects the empty data set. */
export async function createEnvironment(defaultName: DataSetName): Promise<DevEnvironment> {
  const isEmpty = new URLSearchParams(location.search).get('data') === 'empty';
  const dataSetName = isEmpty ? 'empty' : defaultName;
  const system = createDeviceSystem();
  const files = await loadBrowserFileStorage(dataSetName);
  const { systemScreens, ...reportServices } = createBrowserReportServices(files);
  const backupServices = createBrowserBackupServices(files);
  const services: Services = {
    ...system,
    setNativeAppearance: () => undefined,
    openSystemSettings: async () => alert('On a phone, this opens the system settings.'),
    files,
    ...backupServices,
    sqlite: addTransactionLock(backupServices.sqlite),
    ...createBrowserImageServices(),
    ...reportServices,
    billing: new FakeBilling(system.getNow),
    DatePicker: BrowserDatePicker,
  };
  globalThis.preview = createPreviewControls(services);
  return { services, dataSetName, systemScreens };
}
