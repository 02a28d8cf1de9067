// NOT_BUILT
import type { Services } from '@/services/services';
import { createBrowserImageProcessor } from './image-processor';

export function createBrowserImageServices(): Pick<Services, 'imagePicker' | 'imageProcessor'> {
  return { imagePicker: {}, imageProcessor: createBrowserImageProcessor() };
}
