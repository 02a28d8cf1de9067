import { createExpoServices } from '@/services/device/expo-services';
import type { DevEnvironment } from './DevApp';
import { FakeBilling } from './FakeBilling';
import type { DataSetName } from './data-sets';
import { createExpoGoArchive } from './fakes/expo-go-archive';

/** Expo Go has every native module but store billing and the zip archive. */
export async function createEnvironment(dataSetName: DataSetName): Promise<DevEnvironment> {
  const expoServices = createExpoServices();
  const services = {
    ...expoServices,
    billing: new FakeBilling(expoServices.getNow),
    archive: createExpoGoArchive(),
  };
  return { services, dataSetName };
}
