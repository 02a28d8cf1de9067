import type { Services } from '../services';
import { DeviceDatePicker } from './DeviceDatePicker';
import { DeviceReportPreview } from './DeviceReportPreview';
import { createDeviceDocumentPicker } from './document-picker';
import { createDeviceFileStorage } from './file-storage';
import { createDeviceImagePicker } from './image-picker';
import { createDeviceImageProcessor } from './image-processor';
import { createDeviceMessaging } from './messaging';
import { createDevicePrinter } from './printer';
import { createDeviceSqlite } from './sqlite';
import { createDeviceSystem } from './system';

/** The adapters whose native code is part of the Expo SDK, and so of Expo Go. */
export function createExpoServices(): Omit<Services, 'billing' | 'archive'> {
  return {
    ...createDeviceSystem(),
    sqlite: createDeviceSqlite(),
    files: createDeviceFileStorage(),
    imagePicker: createDeviceImagePicker(),
    imageProcessor: createDeviceImageProcessor(),
    printer: createDevicePrinter(),
    messaging: createDeviceMessaging(),
    documentPicker: createDeviceDocumentPicker(),
    DatePicker: DeviceDatePicker,
    ReportPreview: DeviceReportPreview,
  };
}
