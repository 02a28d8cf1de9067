import { loadStoreBillingModule } from '../../../modules/store-billing';
import type { BillingService } from '../billing';
import { createStoreBilling } from '../store-billing';

export function createDeviceBilling(): BillingService {
  return createStoreBilling(loadStoreBillingModule());
}
