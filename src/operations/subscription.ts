import { getEntitlement, saveSubscriptionStatus } from '@/database/entitlement';
import {
  type Access,
  calculateAccess,
  type Plan,
  type SubscriptionStatus,
} from '@/domain/entitlement';
import { BillingError, type BillingFailure, type BillingService } from '@/services/billing';
import type { AppContext } from './app-context';
import { recordError } from './crash-log';

const STATUS_TIMEOUT_MS = 8000;

export type StoreOutcome = 'subscribed' | 'notSubscribed' | BillingFailure;

/** Decides from the cache, without asking the store. */
export async function getAccess({ database, services }: AppContext): Promise<Access> {
  return calculateAccess(await database.read(getEntitlement), services.getNow());
}

/** Resolves to null when the store fails or takes longer than STATUS_TIMEOUT_MS. */
function requestStatus(billing: BillingService): Promise<SubscriptionStatus | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), STATUS_TIMEOUT_MS);
    billing
      .getStatus()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Rewrites the cache if the store answers in time. Never rejects: the cache then stays in use. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  const requestedAt = context.services.getNow();
  const status = await requestStatus(context.services.billing);
  if (!status) return;
  await context.database
    .write((transaction) => saveSubscriptionStatus(transaction, status, requestedAt))
    .catch((error: unknown) => recordError(context, error));
}

/** Has no timeout, since the store's sheet stays open for as long as the pilot needs. */
async function completeStoreRequest(
  { database }: AppContext,
  request: Promise<SubscriptionStatus>,
): Promise<StoreOutcome> {
  try {
    const status = await request;
    await database.write((transaction) =>
      saveSubscriptionStatus(transaction, status, transaction.now),
    );
    return status.active ? 'subscribed' : 'notSubscribed';
  } catch (error) {
    if (error instanceof BillingError) return error.failure;
    throw error;
  }
}

export function purchasePlan(context: AppContext, plan: Plan): Promise<StoreOutcome> {
  return completeStoreRequest(context, context.services.billing.purchase(plan));
}

export function restorePurchases(context: AppContext): Promise<StoreOutcome> {
  return completeStoreRequest(context, context.services.billing.restore());
}
