import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Plan } from '@/domain/entitlement';
import { useAction } from '@/hooks/use-action';
import { purchasePlan, restorePurchases, type StoreOutcome } from '@/operations/subscription';
import { useAppContext } from '@/providers/app-context';
import { describeStoreOutcome, type StoreNotice, type StoreRequest } from '../subscription-text';

type StoreRequests = {
  purchase(plan: Plan): void;
  restore(): void;
  runningRequest: StoreRequest | null;
  /** How the last request ended. */
  outcome: StoreOutcome | null;
  notice: StoreNotice | null;
};

/** Runs one purchase or restore at a time. */
export function useStoreRequests(): StoreRequests {
  const context = useAppContext();
  const [lastRequest, setLastRequest] = useState<StoreRequest>('purchase');
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

  // Another screen can change the subscription, which would make outcome stale.
  useFocusEffect(useCallback(() => () => setOutcome(null), []));

  const action = useAction(async (request: StoreRequest, send: () => Promise<StoreOutcome>) => {
    setLastRequest(request);
    setOutcome(null);
    setOutcome(await send());
  }, "Couldn't update your subscription on this device.");

  return {
    purchase: (plan) => action.run('purchase', () => purchasePlan(context, plan)),
    restore: () => action.run('restore', () => restorePurchases(context)),
    runningRequest: action.isPending ? lastRequest : null,
    outcome,
    notice: outcome && describeStoreOutcome(lastRequest, outcome),
  };
}
