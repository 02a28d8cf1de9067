import type { Services } from '@/services/services';
import { createBrowserImagePicker } from './image-picker';
import { createBrowserImageProcessor } from './image-processor';

export function createBrowserImageServices(): Pick<Services, 'imagePicker' | 'imageProcessor'> {
  return { imagePicker: createBrowserImagePicker(), imageProcessor: createBrowserImageProcessor() };
}
