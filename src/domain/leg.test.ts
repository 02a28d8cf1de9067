import fc from 'fast-check';
import { buildLeg, validLegTimes } from '../../test/leg-builder';
import { roundMinutesToTenths } from './duration';
import { sumFuelByUnit } from './fuel';
import {
  areLegsOverlapping,
  calculateBlockHourTenths,
  calculateFlightHourTenths,
  calculateLegTotals,
  createNextLeg,
  createReturnLeg,
} from './leg';

const SEED = { seed: 69 };

describe('hours', () => {
  it.each([
    [2, 0],
    [3, 1],
    [68, 11],
    [69, 12],
    [90, 15],
    [1440, 240],
  ])('rounds %i minutes half up to %i tenths', (minutes, expected) => {
    expect(roundMinutesToTenths(minutes)).toBe(expected);
  });

  it('rounds each leg before adding', () => {
    const leg = buildLeg({ offMinutes: 600, onMinutes: 620 });
    expect(calculateLegTotals([leg, leg, leg]).flightHourTenths).toBe(9);
  });

  it('has no block time without In', () => {
    expect(calculateBlockHourTenths(buildLeg({ outMinutes: 0, onMinutes: 90 }))).toBeNull();
  });

  it('stays within 3 minutes of the exact flight time', () => {
    const property = fc.property(validLegTimes, (times) => {
      const errorMinutes =
        calculateFlightHourTenths(times)! * 6 - (times.onMinutes - times.offMinutes);
      expect(errorMinutes > -3 && errorMinutes <= 3).toBe(true);
    });
    fc.assert(property, SEED);
  });

  it('never gives more flight time than block time', () => {
    const property = fc.property(validLegTimes, (times) => {
      expect(calculateFlightHourTenths(times)).toBeLessThanOrEqual(
        calculateBlockHourTenths(times)!,
      );
    });
    fc.assert(property, SEED);
  });

  it('gives the same total however the legs are split between trips', () => {
    const legs = fc.array(validLegTimes.map(buildLeg));
    const property = fc.property(legs, legs, (first, second) => {
      expect(calculateLegTotals([...first, ...second]).flightHourTenths).toBe(
        calculateLegTotals(first).flightHourTenths + calculateLegTotals(second).flightHourTenths,
      );
    });
    fc.assert(property, SEED);
  });
});

describe('areLegsOverlapping', () => {
  const overnightLeg = buildLeg({ offMinutes: 1380, onMinutes: 1500 });

  it('detects an overlap across midnight', () => {
    const leg = buildLeg({ date: '2027-01-09', offMinutes: 59, onMinutes: 120 });
    expect(areLegsOverlapping(overnightLeg, leg)).toBe(true);
  });

  it('accepts legs that only touch', () => {
    const leg = buildLeg({ date: '2027-01-09', offMinutes: 60, onMinutes: 120 });
    expect(areLegsOverlapping(overnightLeg, leg)).toBe(false);
  });

  it('accepts a leg without times', () => {
    expect(areLegsOverlapping(overnightLeg, buildLeg())).toBe(false);
  });
});

describe('the next leg', () => {
  const previousLeg = buildLeg({
    fromAirport: 'KTEB',
    toAirport: 'EGGW',
    passengerIds: ['dana'],
    offMinutes: 1380,
    onMinutes: 1780,
    fuelUplift: { quantityTenths: 5400, unit: 'gal' },
  });

  it('starts at the previous destination with its passengers and its arrival date', () => {
    expect(createNextLeg({ id: 'next', tripId: 'trip' }, previousLeg, '2027-02-01')).toMatchObject({
      fromAirport: 'EGGW',
      toAirport: null,
      passengerIds: ['dana'],
      date: '2027-01-09',
    });
  });

  it('reverses the route of a return leg and copies no times or fuel', () => {
    expect(createReturnLeg('next', previousLeg)).toMatchObject({
      fromAirport: 'EGGW',
      toAirport: 'KTEB',
      offMinutes: null,
      fuelUplift: null,
    });
  });
});

it('totals fuel per unit', () => {
  const totals = sumFuelByUnit([
    { quantityTenths: 5400, unit: 'gal' },
    null,
    { quantityTenths: 12_000, unit: 'L' },
    { quantityTenths: 605, unit: 'gal' },
  ]);
  expect(totals).toEqual([
    { quantityTenths: 6005, unit: 'gal' },
    { quantityTenths: 12_000, unit: 'L' },
  ]);
});
