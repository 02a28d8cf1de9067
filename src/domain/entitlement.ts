import type { Instant } from './dates';

export const TRIAL_DAY_LIMIT = 30;
export const TRIAL_TRIP_LIMIT = 5;
/** How long an active subscription is honoured after the store last confirmed it. */
export const OFFLINE_DAY_LIMIT = 7;

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export const PLANS = ['annual', 'monthly'] as const;
export type Plan = (typeof PLANS)[number];

/** What the store reports. expiresAt is null on Android, which does not tell the device. */
export type SubscriptionStatus = { active: boolean; plan: Plan | null; expiresAt: Instant | null };

/** price is in major units of the store's currency; displayPrice is the store's own text for it. */
export type PlanProduct = { plan: Plan; displayPrice: string; price: number };

/** The trial's counters and the cache of the last SubscriptionStatus. */
export type Entitlement = {
  firstLaunchAt: Instant;
  /** Includes deleted trips. */
  tripsCreated: number;
  isActive: boolean;
  /** The latest plan held, which remains after the subscription ends. */
  plan: Plan | null;
  expiresAt: Instant | null;
  checkedAt: Instant | null;
};

export type BlockReason =
  'tripLimitReached' | 'trialExpired' | 'subscriptionEnded' | 'subscriptionUnconfirmed';

/** Whether a trip can be created. Nothing else in the app is gated. */
export type Access =
  | { kind: 'subscribed'; plan: Plan | null; paidUntil: Instant | null }
  | { kind: 'trial'; remainingDayCount: number; remainingTripCount: number }
  | { kind: 'blocked'; reason: BlockReason };

function isSubscriptionHonoured({ isActive, checkedAt }: Entitlement, now: Instant): boolean {
  // expiresAt is ignored: a device that is offline cannot see the renewal.
  return isActive && checkedAt !== null && now - checkedAt <= OFFLINE_DAY_LIMIT * MS_PER_DAY;
}

/** A started day counts as remaining. A clock set before firstLaunchAt adds no days. */
function countRemainingTrialDays({ firstLaunchAt }: Entitlement, now: Instant): number {
  const elapsedDayCount = Math.floor(Math.max(0, now - firstLaunchAt) / MS_PER_DAY);
  return TRIAL_DAY_LIMIT - elapsedDayCount;
}

function getBlockReason({ isActive, plan, tripsCreated }: Entitlement): BlockReason {
  if (isActive) return 'subscriptionUnconfirmed';
  if (plan !== null) return 'subscriptionEnded';
  return tripsCreated >= TRIAL_TRIP_LIMIT ? 'tripLimitReached' : 'trialExpired';
}

export function calculateAccess(entitlement: Entitlement, now: Instant): Access {
  if (isSubscriptionHonoured(entitlement, now)) {
    const { plan, expiresAt } = entitlement;
    const paidUntil = expiresAt !== null && expiresAt > now ? expiresAt : null;
    return { kind: 'subscribed', plan, paidUntil };
  }
  const remainingDayCount = countRemainingTrialDays(entitlement, now);
  const remainingTripCount = TRIAL_TRIP_LIMIT - entitlement.tripsCreated;
  if (remainingDayCount > 0 && remainingTripCount > 0) {
    return { kind: 'trial', remainingDayCount, remainingTripCount };
  }
  return { kind: 'blocked', reason: getBlockReason(entitlement) };
}

/** Compares with 12 monthly payments, rounded down. Null when the annual plan saves under 1 %. */
export function calculateAnnualSavingPercent(products: PlanProduct[]): number | null {
  const annual = products.find(({ plan }) => plan === 'annual');
  const monthly = products.find(({ plan }) => plan === 'monthly');
  if (!annual || !monthly) return null;
  // Integer thousandths keep an exact 20 % from being floored to 19 %.
  const annualCost = Math.round(annual.price * 1000);
  const monthlyCost = 12 * Math.round(monthly.price * 1000);
  const percent = Math.floor((100 * (monthlyCost - annualCost)) / monthlyCost);
  return percent >= 1 ? percent : null;
}
