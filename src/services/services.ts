import type { ComponentType } from 'react';
import type { ArchiveService } from './archive';
import type { BillingService } from './billing';
import type { DatePickerProps } from './date-picker';
import type { DocumentPickerService } from './document-picker';
import type { FileStorage } from './file-storage';
import type { ImagePickerService } from './image-picker';
import type { ImageProcessor } from './image-processor';
import type { MessagingService } from './messaging';
import type { Printer } from './printer';
import type { ReportPreviewProps } from './report-preview';
import type { SqliteService } from './sqlite';
import type { SystemServices } from './system';

/** Everything that touches the device. An entry point passes it to App. */
export type Services = SystemServices & {
  sqlite: SqliteService;
  files: FileStorage;
  imagePicker: ImagePickerService;
  imageProcessor: ImageProcessor;
  printer: Printer;
  messaging: MessagingService;
  documentPicker: DocumentPickerService;
  archive: ArchiveService;
  billing: BillingService;
  DatePicker: ComponentType<DatePickerProps>;
  ReportPreview: ComponentType<ReportPreviewProps>;
};
