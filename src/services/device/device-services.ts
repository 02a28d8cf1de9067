import type { Services } from '../services';
import { createDeviceArchive } from './archive';
import { createDeviceBilling } from './billing';
import { createExpoServices } from './expo-services';

export function createDeviceServices(): Services {
  return {
    ...createExpoServices(),
    archive: createDeviceArchive(),
    billing: createDeviceBilling(),
  };
}
