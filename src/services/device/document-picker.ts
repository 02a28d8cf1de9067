// NOT_BUILT
import type { DocumentPickerService } from '../document-picker';

export function createDeviceDocumentPicker(): DocumentPickerService {
  return {} as DocumentPickerService;
}
