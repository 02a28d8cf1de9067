import type { Plan, PlanProduct, SubscriptionStatus } from '@/domain/entitlement';
import { BillingError, type BillingFailure, type BillingService } from '@/services/billing';
import { addMonths } from 'date-fns/addMonths';

const PRODUCTS: PlanProduct[] = [
  { plan: 'annual', displayPrice: '$79.99', price: 79.99 },
  { plan: 'monthly', displayPrice: '$9.99', price: 9.99 },
];

const PLAN_MONTH_COUNTS: Record<Plan, number> = { monthly: 1, annual: 12 };

/** An in-memory store account, which begins online and without a subscription. */
export class FakeBilling implements BillingService {
  /** 'offline' makes every call reject, and 'timeout' makes every call stay unsettled. */
  connection: 'online' | 'offline' | 'timeout' = 'online';
  /** How the store's purchase sheet ends. */
  purchaseOutcome: 'purchased' | BillingFailure = 'purchased';
  /** How the sign-in of a restore ends. */
  restoreOutcome: 'synced' | 'cancelled' = 'synced';
  products = PRODUCTS;
  private subscription: { plan: Plan; expiresAt: number } | null = null;

  constructor(readonly getNow: () => number) {}

  /** Subscribes outside the app, as another device or an approved pending purchase does. */
  startSubscription(plan: Plan): void {
    const expiresAt = addMonths(this.getNow(), PLAN_MONTH_COUNTS[plan]).getTime();
    this.subscription = { plan, expiresAt };
  }

  expireSubscription(): void {
    if (this.subscription) this.subscription.expiresAt = this.getNow();
  }

  async getProducts(): Promise<PlanProduct[]> {
    await this.connectToStore();
    return this.products;
  }

  async getStatus(): Promise<SubscriptionStatus> {
    await this.connectToStore();
    // Neither store lists a subscription that has expired.
    return this.subscription && this.subscription.expiresAt > this.getNow()
      ? { active: true, ...this.subscription }
      : { active: false, plan: null, expiresAt: null };
  }

  async purchase(plan: Plan): Promise<SubscriptionStatus> {
    await this.connectToStore();
    if (this.purchaseOutcome !== 'purchased') throw new BillingError(this.purchaseOutcome);
    this.startSubscription(plan);
    return this.getStatus();
  }

  async restore(): Promise<SubscriptionStatus> {
    await this.connectToStore();
    if (this.restoreOutcome === 'cancelled') throw new BillingError('cancelled');
    return this.getStatus();
  }

  private async connectToStore(): Promise<void> {
    if (this.connection === 'offline') throw new BillingError('unreachable');
    if (this.connection === 'timeout') await new Promise(() => undefined);
  }
}
