import fc from 'fast-check';
import { formatDecimal, formatPlainDecimal, formatShortDecimal, parseDecimal } from './decimal';

const POINT = { fractionDigits: 2, decimalSeparator: '.' };
const COMMA = { fractionDigits: 2, decimalSeparator: ',' };

describe.each([POINT, COMMA])('parseDecimal with separator $decimalSeparator', (format) => {
  it.each([
    ['15,38', 1538],
    ['15.38', 1538],
    ['1,486.20', 148_620],
    ['1.486,20', 148_620],
    ['1 486,20', 148_620],
    ['1\u202f486,20', 148_620],
    ["1'486.20", 148_620],
    ['1,00,000.50', 10_000_050],
    ['1,000,000', 100_000_000],
    [' 12 ', 1200],
    ['.5', 50],
    ['12.', 1200],
    ['12.5000', 1250],
    ['\u221256', -5600],
    ['-0', 0],
    ['１５．３８', 1538],
    ['١٥٫٣٨', 1538],
  ])('parses %j', (text, expected) => {
    expect(parseDecimal(text, format)).toBe(expected);
  });

  it.each([
    '',
    '.',
    '-',
    'abc',
    '1e3',
    '1.2.3',
    '1,2,3',
    '12 5',
    '1.234.56',
    '0.125',
    '1.23456',
    '9'.repeat(20),
  ])('rejects %j', (text) => {
    expect(parseDecimal(text, format)).toBeNull();
  });
});

describe('a single separator before three digits', () => {
  it('is a grouping separator when it is not the decimal separator', () => {
    expect(parseDecimal('1,500', POINT)).toBe(150_000);
  });

  it('is a decimal separator when it is that of the device', () => {
    expect(parseDecimal('12,345', { ...COMMA, fractionDigits: 3 })).toBe(12_345);
  });

  it('is rejected when the three digits exceed fractionDigits, even if they end in zeros', () => {
    expect(parseDecimal('1.500', POINT)).toBeNull();
  });
});

describe('formatting', () => {
  const valueArbitrary = fc.integer({ min: -1e12, max: 1e12 });
  const digitsArbitrary = fc.integer({ min: 0, max: 4 });

  it('groups thousands for display', () => {
    expect(formatDecimal(-123_456_789, 2)).toBe('-1,234,567.89');
  });

  it('keeps integer zeros when it trims the fraction', () => {
    expect(formatShortDecimal(10_000, 1)).toBe('1,000');
  });

  it('gives field text that parses to the same value in either region', () => {
    const separatorArbitrary = fc.constantFrom('.', ',');
    fc.assert(
      fc.property(
        valueArbitrary,
        digitsArbitrary,
        separatorArbitrary,
        (value, fractionDigits, decimalSeparator) => {
          const format = { fractionDigits, decimalSeparator };
          expect(parseDecimal(formatPlainDecimal(value, format), format)).toBe(value);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('gives display text that parses to the same value', () => {
    fc.assert(
      fc.property(valueArbitrary, digitsArbitrary, (value, fractionDigits) => {
        expect(
          parseDecimal(formatDecimal(value, fractionDigits), { ...POINT, fractionDigits }),
        ).toBe(value);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});

it('returns null or a safe integer for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,- x') }), (text) => {
      expect(Number.isSafeInteger(parseDecimal(text, POINT) ?? 0)).toBe(true);
    }),
    { seed: 3, numRuns: 2000 },
  );
});
