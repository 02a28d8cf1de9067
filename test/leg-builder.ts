import fc from 'fast-check';
import { createNextLeg, type Leg, type LegTimes } from '@/domain/leg';

/** A leg on 2027-01-08 that is not stored and has no times. */
export function buildLeg(overrides: Partial<Leg> = {}): Leg {
  return { ...createNextLeg({ id: 'leg', tripId: 'trip' }, undefined, '2027-01-08'), ...overrides };
}

/** Generates Out ≤ Off < On ≤ In within 24 hours. Over half of them cross midnight. */
export const validLegTimes = fc
  .tuple(fc.nat(1439), fc.nat(120), fc.integer({ min: 1, max: 1200 }), fc.nat(120))
  .map(([outMinutes, taxiOutMinutes, flightMinutes, taxiInMinutes]) => {
    const offMinutes = outMinutes + taxiOutMinutes;
    const onMinutes = offMinutes + flightMinutes;
    const inMinutes = onMinutes + taxiInMinutes;
    return { outMinutes, offMinutes, onMinutes, inMinutes } satisfies LegTimes;
  });
