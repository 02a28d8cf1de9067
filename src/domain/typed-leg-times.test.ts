import fc from 'fast-check';
import { validLegTimes } from '../../test/leg-builder';
import { BLANK_LEG_TIMES, LEG_TIME_KEYS } from './leg';
import {
  getTypedLegTimes,
  NO_NEXT_DAY,
  resolveLegTimes,
  type TypedLegTimes,
} from './typed-leg-times';

const SEED = { seed: 2220, numRuns: 500 };
const ON_0305_NEXT_DAY = { nextDayKey: 'onMinutes', nextDayClockMinutes: 185 } as const;

function resolveTimes(typed: Partial<TypedLegTimes>) {
  return resolveLegTimes({ ...getTypedLegTimes(BLANK_LEG_TIMES), ...typed });
}

it('keeps a blank time distinct from 0000', () => {
  expect(resolveTimes({ offTime: '0000' }).times).toEqual({ ...BLANK_LEG_TIMES, offMinutes: 0 });
});

it('accepts Off equal to Out and In equal to On', () => {
  const typed = { outTime: '1400', offTime: '1400', onTime: '1530', inTime: '1530' };
  expect(resolveTimes(typed).errors).toEqual([]);
});

it.each([
  [{ outTime: '1400', offTime: '1359' }, "Off can't be before Out (14:00)."],
  [{ offTime: '1400', onTime: '1330' }, 'On must be after Off (14:00).'],
  [{ offTime: '1400', onTime: '1400' }, 'On must be after Off (14:00).'],
  [{ onTime: '1530', inTime: '1529' }, "In can't be before On (15:30)."],
  [{ outTime: '1400', inTime: '1300' }, "In can't be before Out (14:00)."],
  [{ offTime: '2460' }, 'Off must be a time from 0000 to 2359, such as 1405.'],
])('rejects %j', (typed, expected) => {
  expect(resolveTimes(typed).errors.map(({ message }) => message)).toEqual([expected]);
});

it('offers the next day for an earlier time', () => {
  const { errors } = resolveTimes({ offTime: '2220', onTime: '0305' });
  expect(errors[0]?.nextDayOffer).toEqual(ON_0305_NEXT_DAY);
});

it('puts the chosen time and the later ones on the next day', () => {
  const typed = { offTime: '2220', onTime: '0305', inTime: '0312', ...ON_0305_NEXT_DAY };
  expect(resolveTimes(typed).times).toMatchObject({ onMinutes: 1625, inMinutes: 1632 });
});

it('drops the next day when the time is corrected to one in order', () => {
  const typed = { offTime: '2220', onTime: '2305', ...ON_0305_NEXT_DAY };
  expect(resolveTimes(typed).times.onMinutes).toBe(1385);
});

it('drops the next day when the time before it is corrected', () => {
  const typed = { offTime: '0220', onTime: '0305', ...ON_0305_NEXT_DAY };
  expect(resolveTimes(typed).times.onMinutes).toBe(185);
});

it('keeps the next day when the times before it are cleared', () => {
  expect(resolveTimes({ onTime: '0305', ...ON_0305_NEXT_DAY }).times.onMinutes).toBe(1625);
});

it('reports the order error again when the time is changed to another earlier one', () => {
  const typed = { offTime: '2220', onTime: '2205', ...ON_0305_NEXT_DAY };
  expect(resolveTimes(typed).errors[0]?.message).toBe('On must be after Off (22:20).');
});

it('offers no second midnight', () => {
  const typed = { offTime: '2220', onTime: '0305', inTime: '0300', ...ON_0305_NEXT_DAY };
  expect(resolveTimes(typed).errors).toEqual([
    { key: 'inMinutes', message: "In can't be before On (03:05)." },
  ]);
});

it('accepts a block time of exactly 24 hours', () => {
  const typed = { outTime: '0400', onTime: '0305', inTime: '0400', ...ON_0305_NEXT_DAY };
  expect(resolveTimes(typed).errors).toEqual([]);
});

it('rejects a block time over 24 hours', () => {
  const typed = { outTime: '0400', onTime: '0305', inTime: '0401', ...ON_0305_NEXT_DAY };
  expect(resolveTimes(typed).errors[0]?.message).toBe(
    'In is more than 24 hours after Out (04:00).',
  );
});

it('resolves the typed form of valid times to the same times', () => {
  const property = fc.property(validLegTimes, (times) => {
    expect(resolveLegTimes(getTypedLegTimes(times))).toMatchObject({ times, errors: [] });
  });
  fc.assert(property, SEED);
});

it('never rolls a time over without a choice', () => {
  const property = fc.property(validLegTimes, (times) => {
    const { errors } = resolveLegTimes({ ...getTypedLegTimes(times), ...NO_NEXT_DAY });
    expect(errors.length > 0).toBe(times.inMinutes >= 1440);
  });
  fc.assert(property, SEED);
});

it('resolves any input to times that are in order and within 24 hours', () => {
  const text = fc.constantFrom('', '0000', '0305', '0306', '1400', '2359', '99');
  const typedTimes = fc.record({
    outTime: text,
    offTime: text,
    onTime: text,
    inTime: text,
    nextDayKey: fc.constantFrom(null, ...LEG_TIME_KEYS),
    nextDayClockMinutes: fc.constantFrom(0, 185, 840),
  });
  const property = fc.property(typedTimes, (typed) => {
    const minutes = Object.values(resolveLegTimes(typed).times).filter((value) => value !== null);
    expect(minutes).toEqual([...minutes].sort((a, b) => a - b));
    expect(Math.max(...minutes) - Math.min(...minutes)).toBeLessThanOrEqual(1440);
  });
  fc.assert(property, SEED);
});
