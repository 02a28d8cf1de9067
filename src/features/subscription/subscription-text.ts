import {
  type BlockReason,
  OFFLINE_DAY_LIMIT,
  type Plan,
  TRIAL_DAY_LIMIT,
  TRIAL_TRIP_LIMIT,
} from '@/domain/entitlement';
import { formatCount } from '@/domain/text';
import type { StoreOutcome } from '@/operations/subscription';
import type { Tone } from '@/theme/colors';
import { STORE } from './store-details';

export type StoreRequest = 'purchase' | 'restore';
export type StoreNotice = { tone: Tone; message: string };

export const PLAN_NAMES: Record<Plan, string> = { annual: 'Annual', monthly: 'Monthly' };
export const PLAN_PERIODS: Record<Plan, string> = { annual: 'year', monthly: 'month' };

export const BLOCK_TEXTS: Record<BlockReason, { title: string; message: string }> = {
  tripLimitReached: {
    title: 'Trial ended',
    message: `You've used your ${TRIAL_TRIP_LIMIT} trial trip sheets. They stay yours to view and send.`,
  },
  trialExpired: {
    title: 'Trial ended',
    message: `Your ${TRIAL_DAY_LIMIT}-day trial has ended. Your trip sheets stay yours to view and send.`,
  },
  subscriptionEnded: {
    title: 'Subscription ended',
    message: 'Your subscription has ended. Your trip sheets stay yours to view and send.',
  },
  subscriptionUnconfirmed: {
    title: 'Subscription not confirmed',
    message: `Your subscription hasn't been confirmed for over ${OFFLINE_DAY_LIMIT} days. Go online for a moment to start new trips.`,
  },
};

type TrialRemainder = { remainingDayCount: number; remainingTripCount: number };

/** Gives "30 days, 5 trips left". */
export function formatTrialRemainder(trial: TrialRemainder): string {
  const days = formatCount(trial.remainingDayCount, 'day');
  return `${days}, ${formatCount(trial.remainingTripCount, 'trip')} left`;
}

export function describeStoreOutcome(request: StoreRequest, outcome: StoreOutcome): StoreNotice {
  switch (outcome) {
    case 'subscribed':
      return { tone: 'success', message: 'Your subscription is active.' };
    case 'notSubscribed':
      return {
        tone: 'warning',
        message: `Nothing to restore. This ${STORE.accountName} has no active subscription.`,
      };
    case 'cancelled':
      return {
        tone: 'muted',
        message:
          request === 'purchase'
            ? "Purchase cancelled. You weren't charged."
            : 'Restore cancelled.',
      };
    case 'pending':
      return {
        tone: 'warning',
        message: `Your purchase is pending. Your subscription starts once ${STORE.name} confirms it.`,
      };
    case 'refused':
      return {
        tone: 'danger',
        message: `The purchase didn't go through. Check your payment method in ${STORE.name} and try again.`,
      };
    case 'unreachable':
      return { tone: 'danger', message: `Can't reach ${STORE.name}. Go online and try again.` };
  }
}
