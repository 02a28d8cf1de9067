import {
  createTrendSchema,
  findInvalidEngine,
  getTrendFormValues,
  listTypedReadings,
  toggleSign,
  type TrendFormValues,
} from './trend-form';

const OPTIONS = { engineCount: 2, decimalSeparator: '.' };

function createValues(overrides: Partial<TrendFormValues>): TrendFormValues {
  return { ...getTrendFormValues([], null, OPTIONS), ...overrides };
}

function parseReadings(overrides: Partial<TrendFormValues>) {
  const values = createValues(overrides);
  return listTypedReadings(createTrendSchema(values, OPTIONS).validateSync(values), 2);
}

it('gives each engine the conditions that were typed once', () => {
  expect(
    parseReadings({ oatTenths: '−56,5', ittCelsiusEngine1: '688', ittCelsiusEngine2: '691' }),
  ).toMatchObject([
    { enginePosition: 1, oatTenths: -565, ittCelsius: 688 },
    { enginePosition: 2, oatTenths: -565, ittCelsius: 691 },
  ]);
});

it('gives no reading for an engine without values', () => {
  expect(parseReadings({ n1TenthsEngine2: '96.4' })).toMatchObject([{ enginePosition: 2 }]);
});

it('parses a blank value as null', () => {
  expect(parseReadings({ n1TenthsEngine1: '96.4' })).toMatchObject([
    { altitudeFeet: null, ittCelsius: null },
  ]);
});

it('counts zero as a value', () => {
  expect(parseReadings({ oilTemperatureCelsiusEngine1: '0' })).toMatchObject([
    { oilTemperatureCelsius: 0 },
  ]);
});

it('parses a sign without digits as null', () => {
  expect(parseReadings({ oatTenths: '-', n1TenthsEngine1: '96' })).toMatchObject([
    { oatTenths: null },
  ]);
});

it.each(['43000', '43,000', 'FL430', 'fl 430'])('parses altitude %s as 43000 ft', (text) => {
  expect(parseReadings({ altitudeFeet: text, n1TenthsEngine1: '96' })).toMatchObject([
    { altitudeFeet: 43_000 },
  ]);
});

it.each([
  [{ ittCelsiusEngine1: '6880' }, 'ITT must be 1,300 or less.'],
  [{ ittCelsiusEngine2: '68' }, 'ITT must be at least 100.'],
  [{ n1TenthsEngine1: '964' }, 'N1 must be 120 or less.'],
  [{ torquePsiTenthsEngine1: '369' }, 'Torque must be 100 or less.'],
  [{ torquePercentTenthsEngine1: '874' }, 'Torque must be 160 or less.'],
  [{ torqueFootPoundTenthsEngine1: '19505' }, 'Torque must be 10,000 or less.'],
  [{ n2TenthsEngine1: '93.15' }, 'N2 can have 1 decimal at most.'],
  [{ oatTenths: '-560', n1TenthsEngine1: '96' }, 'OAT must be at least -90.'],
  [{ altitudeFeet: 'FL930', n1TenthsEngine1: '96' }, 'Altitude must be 60,000 or less.'],
  [{ iasKnots: 'FL210', n1TenthsEngine1: '96' }, 'IAS must be a number.'],
  [{ altitudeFeet: '43000' }, 'Enter at least one engine value.'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(() => parseReadings(overrides)).toThrow(expectedMessage);
});

it('finds the engine that has an invalid value', () => {
  const values = createValues({ ittCelsiusEngine1: '688', ittCelsiusEngine2: '6880' });
  expect(findInvalidEngine(values, OPTIONS)).toBe(2);
});

it.each([
  ['56', '-56'],
  ['-56', '56'],
  ['−56', '56'],
  ['', '-'],
])('toggles the sign of "%s" to "%s"', (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});
