import {
  describeOverride,
  formatCounterDifference,
  rebaseCounterValues,
} from './counter-differences';
import type { Counter } from './counters';

const AIRFRAME: Counter = { component: 'airframe', hourTenths: 12_000, cycles: 900 };
const ENGINE: Counter = { ...AIRFRAME, component: 'engine1' };

it.each([
  [123, 4, '+12.3 h · +4 cycles'],
  [-2, 0, '−0.2 h'],
  [0, 1, '+1 cycle'],
  [0, 0, null],
])('formats a difference of %d tenths and %d cycles', (hourTenths, cycles, expected) => {
  expect(formatCounterDifference({ component: 'airframe', hourTenths, cycles })).toBe(expected);
});

it('names the engine when an override leaves the airframe unchanged', () => {
  const note = describeOverride({
    status: 'Draft',
    aircraftCounters: [AIRFRAME, ENGINE],
    overrideBaseline: [AIRFRAME, ENGINE],
    beginCounters: [AIRFRAME, { ...ENGINE, hourTenths: 12_020 }],
    endCounters: null,
    corrections: [],
  });

  expect(note).toBe('Overridden: Engine 1 +2.0 h');
});

describe('rebaseCounterValues', () => {
  const current = [{ ...AIRFRAME, hourTenths: 12_005 }];

  it('keeps the difference of a typed value, with the decimal separator of the device', () => {
    expect(rebaseCounterValues({ airframeHours: '1200,2' }, [AIRFRAME], current, ',')).toEqual({
      airframeHours: '1200,7',
    });
  });

  it('keeps text that is not a number', () => {
    expect(rebaseCounterValues({ airframeHours: '12x' }, [AIRFRAME], current, '.')).toEqual({
      airframeHours: '12x',
    });
  });

  it('omits a component that the previous counters lack', () => {
    expect(rebaseCounterValues({ airframeHours: '' }, [], current, '.')).toEqual({});
  });
});
