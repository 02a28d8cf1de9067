import { getEntitlement } from '@/database/entitlement';
import { deleteTrip } from '@/database/trips';
import type { SubscriptionStatus } from '@/domain/entitlement';
import { insertAircraftFixture, insertTripFixture } from '../../dev/fixtures';
import { openTestContext, TEST_NOW, type TestContext } from '../../test/test-services';
import { getAccess, purchasePlan, refreshEntitlement, restorePurchases } from './subscription';

const ACTIVE_STATUS: SubscriptionStatus = { active: true, plan: 'annual', expiresAt: null };
const INACTIVE_STATUS: SubscriptionStatus = { active: false, plan: null, expiresAt: null };

let context: TestContext;

beforeEach(async () => {
  context = await openTestContext();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function readCache() {
  return context.database.read(getEntitlement);
}

function delayStatus(status: SubscriptionStatus, delayMs: number) {
  return () =>
    new Promise<SubscriptionStatus>((resolve) => setTimeout(() => resolve(status), delayMs));
}

describe('getAccess', () => {
  it('counts a deleted trip', async () => {
    await context.database.write(async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction);
      await deleteTrip(transaction, await insertTripFixture(transaction, { aircraftId }));
    });
    expect(await getAccess(context)).toMatchObject({ remainingTripCount: 4 });
  });
});

describe('refreshEntitlement', () => {
  it('rewrites the cache and checkedAt', async () => {
    context.services.billing.startSubscription('monthly');
    await refreshEntitlement(context);
    expect(await readCache()).toMatchObject({
      isActive: true,
      plan: 'monthly',
      expiresAt: Date.parse('2027-02-10T17:00:00Z'),
      checkedAt: TEST_NOW,
    });
  });

  it('ends a subscription that has expired', async () => {
    await purchasePlan(context, 'monthly');
    context.services.clock.now = Date.parse('2027-02-10T17:00:00Z');
    await refreshEntitlement(context);
    expect(await getAccess(context)).toEqual({ kind: 'blocked', reason: 'subscriptionEnded' });
  });

  it('keeps the cache when the store is unreachable', async () => {
    await purchasePlan(context, 'annual');
    context.services.clock.now += 1000;
    context.services.billing.connection = 'offline';
    await refreshEntitlement(context);
    expect(await readCache()).toMatchObject({ isActive: true, checkedAt: TEST_NOW });
  });

  it('accepts a status that arrives after 7,999 ms', async () => {
    context.services.billing.getStatus = delayStatus(ACTIVE_STATUS, 7999);
    await Promise.all([refreshEntitlement(context), jest.advanceTimersByTimeAsync(7999)]);
    expect((await readCache()).isActive).toBe(true);
  });

  it('ignores a status that arrives after 8,001 ms', async () => {
    context.services.billing.getStatus = delayStatus(ACTIVE_STATUS, 8001);
    await Promise.all([refreshEntitlement(context), jest.advanceTimersByTimeAsync(8001)]);
    expect((await readCache()).checkedAt).toBeNull();
  });

  it('resolves after 8 s when the store never answers', async () => {
    context.services.billing.connection = 'timeout';
    const refresh = refreshEntitlement(context);
    await jest.advanceTimersByTimeAsync(8000);
    await expect(refresh).resolves.toBeUndefined();
  });

  it('does not undo a purchase made while it waited', async () => {
    context.services.billing.getStatus = delayStatus(INACTIVE_STATUS, 5000);
    context.services.billing.purchase = async () => ACTIVE_STATUS;
    const refresh = refreshEntitlement(context);
    context.services.clock.now += 2000;
    await purchasePlan(context, 'annual');
    await Promise.all([refresh, jest.advanceTimersByTimeAsync(5000)]);
    expect((await readCache()).isActive).toBe(true);
  });

  it('replaces a cache whose checkedAt is in the future', async () => {
    context.services.clock.now = Date.parse('2030-01-01T00:00:00Z');
    await refreshEntitlement(context);
    context.services.clock.now = TEST_NOW;
    await refreshEntitlement(context);
    expect((await readCache()).checkedAt).toBe(TEST_NOW);
  });
});

describe('purchasePlan', () => {
  it('has no timeout', async () => {
    context.services.billing.purchase = delayStatus(ACTIVE_STATUS, 600_000);
    const outcome = purchasePlan(context, 'annual');
    await jest.advanceTimersByTimeAsync(600_000);
    expect(await outcome).toBe('subscribed');
  });

  it.each(['refused', 'cancelled', 'pending'] as const)(
    'changes nothing when %s',
    async (outcome) => {
      context.services.billing.purchaseOutcome = outcome;
      await purchasePlan(context, 'annual');
      expect(await readCache()).toMatchObject({ isActive: false, plan: null, checkedAt: null });
    },
  );
});

describe('restorePurchases', () => {
  it('finds nothing when the subscription has expired', async () => {
    context.services.billing.startSubscription('annual');
    context.services.billing.expireSubscription();
    expect(await restorePurchases(context)).toBe('notSubscribed');
  });

  it('reports a cancelled sign-in', async () => {
    context.services.billing.restoreOutcome = 'cancelled';
    expect(await restorePurchases(context)).toBe('cancelled');
  });
});
