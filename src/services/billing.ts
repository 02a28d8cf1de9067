import type { Plan, PlanProduct, SubscriptionStatus } from '@/domain/entitlement';

export type BillingFailure = 'cancelled' | 'pending' | 'refused' | 'unreachable';

export class BillingError extends Error {
  override name = 'BillingError';

  constructor(readonly failure: BillingFailure) {
    super(`Store request did not complete: ${failure}`);
  }
}

/** An unreachable store rejects. It never resolves to an inactive status. */
export type BillingService = {
  getProducts(): Promise<PlanProduct[]>;
  getStatus(): Promise<SubscriptionStatus>;
  /** Resolves to an active status, or rejects with a BillingError. */
  purchase(plan: Plan): Promise<SubscriptionStatus>;
  /** May ask for the store's sign-in. Rejects with a BillingError when that is cancelled. */
  restore(): Promise<SubscriptionStatus>;
};
