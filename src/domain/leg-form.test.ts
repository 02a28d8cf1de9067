import { buildLeg } from '../../test/leg-builder';
import { createLegSchema, getLegFormValues, getParsedLeg, type LegFormValues } from './leg-form';

function parseForm(changes: Partial<LegFormValues>, decimalSeparator = '.') {
  const values = { ...getLegFormValues(buildLeg(), 'lb', decimalSeparator), ...changes };
  return getParsedLeg(createLegSchema(values, decimalSeparator).validateSync(values));
}

it('accepts a leg without airports or times', () => {
  expect(parseForm({})).toMatchObject({ fromAirport: null, offMinutes: null, landings: 1 });
});

it('trims and upper-cases an unknown airport', () => {
  expect(parseForm({ fromAirport: ' 9z9 ' }).fromAirport).toBe('9Z9');
});

it.each(['1,486.5', '1.486,5', '1 486,5'])('reads a fuel uplift of "%s"', (fuelUplift) => {
  expect(parseForm({ fuelUplift }).fuelUplift).toEqual({ quantityTenths: 14_865, unit: 'lb' });
});

it('keeps a fuel value of zero distinct from blank', () => {
  expect(parseForm({ fuelUplift: '0' })).toMatchObject({
    fuelUplift: { quantityTenths: 0, unit: 'lb' },
    fuelRemaining: null,
  });
});

it('keeps the engine position of added oil', () => {
  expect(parseForm({ engine2Oil: '0.5' }).oilAddedTenths).toEqual([null, 5]);
});

it.each([
  [{ fromAirport: 'KT' }, 'From must be 3 or 4 letters or digits.'],
  [{ toAirport: 'KTEBX' }, 'To must be 3 or 4 letters or digits.'],
  [{ fuelUplift: '620.55' }, 'Fuel uplift can have 1 decimal at most.'],
  [{ fuelRemaining: '-1' }, 'Fuel remaining must be at least 0.'],
  [{ landings: '' }, 'Landings is required.'],
  [{ engineCycles: '1.5' }, 'Engine cycles must be a whole number.'],
  [{ engine1Oil: '100' }, 'Engine 1 oil must be 99.9 or less.'],
])('rejects %j', (changes, expected) => {
  expect(() => parseForm(changes)).toThrow(expected);
});

it('rejects remarks over 4000 characters', () => {
  expect(() => parseForm({ remarks: 'x'.repeat(4001) })).toThrow('Remarks is too long.');
});

it('applies the default unit only to blank fuel', () => {
  const leg = buildLeg({ fuelUplift: { quantityTenths: 6200, unit: 'gal' } });
  expect(getLegFormValues(leg, 'kg', '.')).toMatchObject({
    fuelUpliftUnit: 'gal',
    fuelRemainingUnit: 'kg',
  });
});

it.each(['.', ','])('returns every stored value unchanged with separator "%s"', (separator) => {
  const leg = buildLeg({
    fromAirport: 'KVNY',
    toAirport: 'KTEB',
    outMinutes: 1328,
    offMinutes: 1340,
    onMinutes: 1625,
    inMinutes: 1632,
    fuelUplift: { quantityTenths: 23_475, unit: 'L' },
    fuelRemaining: { quantityTenths: 13_500, unit: 'kg' },
    passengerIds: ['dana', 'ines'],
    remarks: 'Go-around.',
    landings: 2,
    engineCycles: 0,
    operationKind: 'Part 135',
    oilAddedTenths: [null, 15],
  });
  const parsedLeg = parseForm(getLegFormValues(leg, 'lb', separator), separator);
  expect({ id: 'leg', tripId: 'trip', ...parsedLeg }).toEqual(leg);
});
