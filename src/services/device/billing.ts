// NOT_BUILT
import type { BillingService } from '../billing';

export function createDeviceBilling(): BillingService {
  return {} as BillingService;
}
