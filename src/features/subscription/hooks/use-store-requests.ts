import { useState } from 'react';
import { describeStoreOutcome, type StoreNotice, type StoreRequest } from '../subscription-text';
import type { Plan } from '@/domain/entitlement';
import { useAction } from '@/hooks/use-action';
import { purchasePlan, restorePurchases, type StoreOutcome } from '@/operations/subscription';
import { useAppContext } from '@/providers/app-context';

type StoreRequests = {
  purchase(plan: Plan): void;
  restore(): void;
  pendingRequest: StoreRequest | null;
  /** How the last request ended. */
  notice: StoreNotice | null;
};

/** Runs one purchase or restore at a time. */
export function useStoreRequests(): StoreRequests {
  const context = useAppContext();
  const [lastRequest, setLastRequest] = useState<StoreRequest | null>(null);
  const [notice, setNotice] = useState<StoreNotice | null>(null);

  const action = useAction(async (request: StoreRequest, send: () => Promise<StoreOutcome>) => {
    setLastRequest(request);
    setNotice(null);
    setNotice(describeStoreOutcome(request, await send()));
  }, "Couldn't update your subscription on this device.");

  return {
    purchase: (plan) => action.run('purchase', () => purchasePlan(context, plan)),
    restore: () => action.run('restore', () => restorePurchases(context)),
    pendingRequest: action.isPending ? lastRequest : null,
    notice,
  };
}
