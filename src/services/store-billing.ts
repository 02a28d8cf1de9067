import { type Plan, type PlanProduct, PLANS, type SubscriptionStatus } from '@/domain/entitlement';
import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';
import { BillingError, type BillingService } from './billing';

/** One product per plan: a restored Android purchase names its product, but not its base plan. */
const PRODUCT_IDS: Record<Plan, string> = {
  annual: 'tailsheet.annual',
  monthly: 'tailsheet.monthly',
};

const INACTIVE_STATUS: SubscriptionStatus = { active: false, plan: null, expiresAt: null };

function throwUnreachable(): never {
  throw new BillingError('unreachable');
}

async function getProducts(store: StoreBillingModule): Promise<PlanProduct[]> {
  const storeProducts = await store
    .listProducts(Object.values(PRODUCT_IDS))
    .catch(throwUnreachable);
  const products = PLANS.flatMap((plan) => {
    const product = storeProducts.find(({ productId }) => productId === PRODUCT_IDS[plan]);
    return product ? { plan, displayPrice: product.displayPrice, price: product.price } : [];
  });
  return products.length > 0 ? products : throwUnreachable();
}

/** Google refunds a purchase that is not acknowledged within 3 days. */
function acknowledgePurchases(store: StoreBillingModule, purchases: StorePurchase[]): void {
  for (const { unacknowledgedToken } of purchases) {
    // The pilot has paid either way, and the next status check retries a failure.
    if (unacknowledgedToken) store.acknowledge?.(unacknowledgedToken).catch(() => undefined);
  }
}

async function findActiveStatus(store: StoreBillingModule): Promise<SubscriptionStatus | null> {
  const purchases = await store.listPurchases().catch(throwUnreachable);
  const paidPurchases = purchases.filter(({ state }) => state === 'purchased');
  acknowledgePurchases(store, paidPurchases);
  for (const plan of PLANS) {
    const purchase = paidPurchases.find(({ productId }) => productId === PRODUCT_IDS[plan]);
    if (!purchase) continue;
    const expiresAt = purchase.expiresAt ? Math.round(purchase.expiresAt) : null;
    return { active: true, plan, expiresAt };
  }
  return null;
}

async function getStatus(store: StoreBillingModule): Promise<SubscriptionStatus> {
  const activeStatus = await findActiveStatus(store);
  if (activeStatus) return activeStatus;
  // Offline, the store's cache omits a subscription whose renewal it has not seen.
  // An empty list therefore means inactive only if the store answers a product query too.
  await getProducts(store);
  return INACTIVE_STATUS;
}

async function purchasePlan(store: StoreBillingModule, plan: Plan): Promise<SubscriptionStatus> {
  const result = await store.purchase(PRODUCT_IDS[plan]).catch(async () => {
    // A rejection is a refusal only if the store can be reached.
    await getProducts(store);
    return 'refused' as const;
  });
  if (result !== 'completed') throw new BillingError(result);
  // The pilot may have been charged by now, so a failure here must not be reported as refused.
  const activeStatus = await findActiveStatus(store).catch(() => null);
  if (!activeStatus) throw new BillingError('pending');
  return activeStatus;
}

async function restorePurchases(store: StoreBillingModule): Promise<SubscriptionStatus> {
  const result = await store.sync?.().catch(throwUnreachable);
  if (result === 'cancelled') throw new BillingError('cancelled');
  return getStatus(store);
}

/** Holds every billing decision, so that the native module only relays the store's answers. */
export function createStoreBilling(store: StoreBillingModule): BillingService {
  return {
    getProducts: () => getProducts(store),
    getStatus: () => getStatus(store),
    purchase: (plan) => purchasePlan(store, plan),
    restore: () => restorePurchases(store),
  };
}
