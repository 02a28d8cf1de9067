import {
  calculateAccess,
  calculateAnnualSavingPercent,
  type Entitlement,
  type PlanProduct,
} from './entitlement';

const TRIAL: Entitlement = {
  firstLaunchAt: Date.parse('2027-03-01T12:00:00Z'),
  tripsCreated: 0,
  isActive: false,
  plan: null,
  expiresAt: null,
  checkedAt: null,
};

const SUBSCRIPTION: Entitlement = {
  ...TRIAL,
  isActive: true,
  plan: 'monthly',
  expiresAt: Date.parse('2027-06-03T12:00:00Z'),
  checkedAt: Date.parse('2027-06-01T12:00:00Z'),
};

function calculateAccessAt(entitlement: Entitlement, isoTime: string) {
  return calculateAccess(entitlement, Date.parse(isoTime));
}

describe('calculateAccess in the trial', () => {
  it('gives 30 days and 5 trips at firstLaunchAt', () => {
    expect(calculateAccessAt(TRIAL, '2027-03-01T12:00:00Z')).toEqual({
      kind: 'trial',
      remainingDayCount: 30,
      remainingTripCount: 5,
    });
  });

  it('allows a trip in the last millisecond of day 30', () => {
    expect(calculateAccessAt(TRIAL, '2027-03-31T11:59:59.999Z')).toMatchObject({
      kind: 'trial',
      remainingDayCount: 1,
    });
  });

  it('blocks exactly 30 days after firstLaunchAt', () => {
    expect(calculateAccessAt(TRIAL, '2027-03-31T12:00:00Z')).toEqual({
      kind: 'blocked',
      reason: 'trialExpired',
    });
  });

  it('allows the fifth trip', () => {
    expect(calculateAccessAt({ ...TRIAL, tripsCreated: 4 }, '2027-03-03T12:00:00Z')).toMatchObject({
      kind: 'trial',
      remainingTripCount: 1,
    });
  });

  it('blocks the sixth trip', () => {
    expect(calculateAccessAt({ ...TRIAL, tripsCreated: 5 }, '2027-03-03T12:00:00Z')).toEqual({
      kind: 'blocked',
      reason: 'tripLimitReached',
    });
  });

  it('adds no days when the clock is before firstLaunchAt', () => {
    expect(calculateAccessAt(TRIAL, '2026-01-01T00:00:00Z')).toMatchObject({
      remainingDayCount: 30,
    });
  });

  it('is not ended by a stale active cache', () => {
    const entitlement = { ...SUBSCRIPTION, checkedAt: TRIAL.firstLaunchAt };
    expect(calculateAccessAt(entitlement, '2027-03-20T12:00:00Z').kind).toBe('trial');
  });
});

describe('calculateAccess with a subscription', () => {
  it('reports a future expiresAt as paidUntil', () => {
    expect(calculateAccessAt(SUBSCRIPTION, '2027-06-02T12:00:00Z')).toEqual({
      kind: 'subscribed',
      plan: 'monthly',
      paidUntil: Date.parse('2027-06-03T12:00:00Z'),
    });
  });

  it('honours the cache exactly 7 days after checkedAt, past expiresAt', () => {
    expect(calculateAccessAt(SUBSCRIPTION, '2027-06-08T12:00:00Z')).toEqual({
      kind: 'subscribed',
      plan: 'monthly',
      paidUntil: null,
    });
  });

  it('blocks 1 ms later', () => {
    expect(calculateAccessAt(SUBSCRIPTION, '2027-06-08T12:00:00.001Z')).toEqual({
      kind: 'blocked',
      reason: 'subscriptionUnconfirmed',
    });
  });

  it('blocks at once when the store reported it inactive', () => {
    expect(calculateAccessAt({ ...SUBSCRIPTION, isActive: false }, '2027-06-01T12:00:00Z')).toEqual(
      {
        kind: 'blocked',
        reason: 'subscriptionEnded',
      },
    );
  });
});

describe('calculateAnnualSavingPercent', () => {
  it.each([
    { annualPrice: 79.99, monthlyPrice: 9.99, expected: 33 },
    { annualPrice: 96, monthlyPrice: 10, expected: 20 },
    { annualPrice: 12_000, monthlyPrice: 1500, expected: 33 },
    { annualPrice: 120, monthlyPrice: 10, expected: null },
    { annualPrice: 130, monthlyPrice: 10, expected: null },
  ])('gives $expected for $annualPrice against $monthlyPrice', (row) => {
    const products: PlanProduct[] = [
      { plan: 'annual', displayPrice: '', price: row.annualPrice },
      { plan: 'monthly', displayPrice: '', price: row.monthlyPrice },
    ];
    expect(calculateAnnualSavingPercent(products)).toBe(row.expected);
  });

  it('gives null without a monthly product', () => {
    expect(
      calculateAnnualSavingPercent([{ plan: 'annual', displayPrice: '', price: 9 }]),
    ).toBeNull();
  });
});
