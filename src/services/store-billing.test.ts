import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';
import { createStoreBilling } from './store-billing';

const ANNUAL_PURCHASE: StorePurchase = { productId: 'tailsheet.annual', state: 'purchased' };
const INACTIVE_STATUS = { active: false, plan: null, expiresAt: null };

function createBilling(purchases: StorePurchase[], overrides: Partial<StoreBillingModule> = {}) {
  return createStoreBilling({
    listProducts: async () => [
      { productId: 'tailsheet.monthly', displayPrice: '9,99 €', price: 9.99 },
      { productId: 'tailsheet.annual', displayPrice: '79,99 €', price: 79.99 },
    ],
    purchase: async () => 'completed',
    listPurchases: async () => purchases,
    ...overrides,
  });
}

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('Native call failed'));
}

describe('getProducts', () => {
  it("returns the store's prices, annual first", async () => {
    expect(await createBilling([]).getProducts()).toEqual([
      { plan: 'annual', displayPrice: '79,99 €', price: 79.99 },
      { plan: 'monthly', displayPrice: '9,99 €', price: 9.99 },
    ]);
  });

  it('rejects when the store lists no product', async () => {
    const billing = createBilling([], { listProducts: async () => [] });
    await expect(billing.getProducts()).rejects.toMatchObject({ failure: 'unreachable' });
  });
});

describe('getStatus', () => {
  it('has a null expiresAt for an Android purchase', async () => {
    const billing = createBilling([{ productId: 'tailsheet.monthly', state: 'purchased' }]);
    expect(await billing.getStatus()).toEqual({ active: true, plan: 'monthly', expiresAt: null });
  });

  it('is active in a billing grace period, when expiresAt has passed', async () => {
    const billing = createBilling([{ ...ANNUAL_PURCHASE, expiresAt: 1000 }]);
    expect((await billing.getStatus()).active).toBe(true);
  });

  it('rounds expiresAt to the integer that the cache stores', async () => {
    const billing = createBilling([{ ...ANNUAL_PURCHASE, expiresAt: 1_800_000_000_000.6 }]);
    expect((await billing.getStatus()).expiresAt).toBe(1_800_000_000_001);
  });

  it.each(['pending', 'revoked'] as const)('grants nothing for a %s purchase', async (state) => {
    expect(await createBilling([{ ...ANNUAL_PURCHASE, state }]).getStatus()).toEqual(
      INACTIVE_STATUS,
    );
  });

  it('grants nothing for an unknown productId', async () => {
    const billing = createBilling([{ productId: 'other', state: 'purchased' }]);
    expect(await billing.getStatus()).toEqual(INACTIVE_STATUS);
  });

  it('rejects when listPurchases fails', async () => {
    const billing = createBilling([], { listPurchases: rejectCall });
    await expect(billing.getStatus()).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('rejects on an empty purchase list while the store is unreachable', async () => {
    const billing = createBilling([], { listProducts: rejectCall });
    await expect(billing.getStatus()).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('acknowledges only paid purchases that are unacknowledged', async () => {
    const acknowledge = jest.fn(async () => undefined);
    const purchases: StorePurchase[] = [
      { ...ANNUAL_PURCHASE, unacknowledgedToken: 'paid' },
      { ...ANNUAL_PURCHASE, unacknowledgedToken: null },
      { ...ANNUAL_PURCHASE, state: 'pending', unacknowledgedToken: 'unpaid' },
    ];
    await createBilling(purchases, { acknowledge }).getStatus();
    expect(acknowledge.mock.calls).toEqual([['paid']]);
  });

  it('is active although the acknowledgement fails', async () => {
    const purchases = [{ ...ANNUAL_PURCHASE, unacknowledgedToken: 'paid' }];
    const billing = createBilling(purchases, { acknowledge: rejectCall });
    expect((await billing.getStatus()).active).toBe(true);
  });

  it('does not call sync, which asks for a sign-in', async () => {
    const sync = jest.fn();
    await createBilling([], { sync }).getStatus();
    expect(sync).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  it("buys the plan's product", async () => {
    const purchase = jest.fn(async () => 'completed' as const);
    await createBilling([ANNUAL_PURCHASE], { purchase }).purchase('annual');
    expect(purchase).toHaveBeenCalledWith('tailsheet.annual');
  });

  it('acknowledges the new purchase', async () => {
    const acknowledge = jest.fn(async () => undefined);
    const purchases = [{ ...ANNUAL_PURCHASE, unacknowledgedToken: 'paid' }];
    await createBilling(purchases, { acknowledge }).purchase('annual');
    expect(acknowledge).toHaveBeenCalledWith('paid');
  });

  it.each(['cancelled', 'pending', 'unreachable'] as const)('rejects as %s', async (failure) => {
    const billing = createBilling([], { purchase: async () => failure });
    await expect(billing.purchase('annual')).rejects.toMatchObject({ failure });
  });

  it('rejects as refused when the reachable store fails it', async () => {
    const billing = createBilling([], { purchase: rejectCall });
    await expect(billing.purchase('annual')).rejects.toMatchObject({ failure: 'refused' });
  });

  it('rejects as unreachable when the product query fails too', async () => {
    const billing = createBilling([], { purchase: rejectCall, listProducts: rejectCall });
    await expect(billing.purchase('annual')).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('rejects as pending when the sheet completes with a pending purchase', async () => {
    const billing = createBilling([{ ...ANNUAL_PURCHASE, state: 'pending' }]);
    await expect(billing.purchase('annual')).rejects.toMatchObject({ failure: 'pending' });
  });

  it('rejects as pending when listPurchases fails after the payment', async () => {
    const billing = createBilling([], { listPurchases: rejectCall });
    await expect(billing.purchase('annual')).rejects.toMatchObject({ failure: 'pending' });
  });
});

describe('restore', () => {
  it('finds a purchase that sync delivers', async () => {
    const purchases: StorePurchase[] = [];
    const billing = createBilling(purchases, {
      sync: async () => {
        purchases.push(ANNUAL_PURCHASE);
        return 'completed';
      },
    });
    expect((await billing.restore()).plan).toBe('annual');
  });

  it('works without sync, as on Android', async () => {
    expect((await createBilling([ANNUAL_PURCHASE]).restore()).plan).toBe('annual');
  });

  it('rejects as cancelled when the sign-in is cancelled', async () => {
    const billing = createBilling([], { sync: async () => 'cancelled' });
    await expect(billing.restore()).rejects.toMatchObject({ failure: 'cancelled' });
  });
});
