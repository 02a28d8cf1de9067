// NOT_BUILT
import type { MessagingService } from '../messaging';

export function createDeviceMessaging(): MessagingService {
  return {} as MessagingService;
}
