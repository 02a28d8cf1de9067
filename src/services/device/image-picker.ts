// NOT_BUILT
import type { ImagePickerService } from '../image-picker';

export function createDeviceImagePicker(): ImagePickerService {
  return {} as ImagePickerService;
}
