import fc from 'fast-check';
import { formatClockTime, parseClockTime } from './clock-time';

const SEED = { seed: 1405 };

it.each([
  ['1405', 845],
  ['14:05', 845],
  ['905', 545],
  ['1405Z', 845],
  [' 14:05 z ', 845],
  ['１４：０５', 845],
  ['0000', 0],
  ['2359', 1439],
])('parses "%s" as %i minutes', (text, expected) => {
  expect(parseClockTime(text)).toBe(expected);
});

it.each(['', ' ', '14', '2400', '1460', '14055', '14:5', '-905', '2:05 PM'])(
  'rejects "%s"',
  (text) => {
    expect(parseClockTime(text)).toBeNull();
  },
);

it('parses every notation of every minute of the day', () => {
  const parts = fc.tuple(
    fc.nat(23),
    fc.nat(59),
    fc.constantFrom(1, 2),
    fc.constantFrom('', ':'),
    fc.constantFrom('', 'Z', 'z'),
  );
  const property = fc.property(parts, ([hours, minutes, hourWidth, separator, suffix]) => {
    const hoursText = String(hours).padStart(hourWidth, '0');
    const text = hoursText + separator + String(minutes).padStart(2, '0') + suffix;
    expect(parseClockTime(text)).toBe(hours * 60 + minutes);
  });
  fc.assert(property, { ...SEED, numRuns: 1000 });
});

it('returns null or a minute of the day for any text', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9:Z ]{0,6}$/));
  const property = fc.property(texts, (text) => {
    const minutes = parseClockTime(text) ?? 0;
    expect(Number.isInteger(minutes) && minutes >= 0 && minutes < 1440).toBe(true);
  });
  fc.assert(property, { ...SEED, numRuns: 1000 });
});

it('formats a time on either day to text that parses to the same time of day', () => {
  const property = fc.property(fc.nat(1439), fc.constantFrom(0, 1440), (minutes, dayMinutes) => {
    expect(parseClockTime(formatClockTime(minutes + dayMinutes))).toBe(minutes);
  });
  fc.assert(property, SEED);
});
