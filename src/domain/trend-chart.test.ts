import fc from 'fast-check';
import {
  calculateChartScale,
  calculateChartX,
  calculateChartY,
  describeIttPoints,
} from './trend-chart';

const FRAME = { width: 220, height: 120, insetX: 10, insetY: 10 };

it.each([
  [[680], [670, 680, 690]],
  [
    [688, 688],
    [680, 690, 700],
  ],
  [
    [675, 688],
    [670, 680, 690],
  ],
  [
    [640, 705],
    [640, 660, 680, 700, 720],
  ],
  [
    [100, 1300],
    [0, 500, 1000, 1500],
  ],
])('gives the values %j the ticks %j', (values, expectedTicks) => {
  expect(calculateChartScale(values).ticks).toEqual(expectedTicks);
});

it('contains any plausible values within three to five ticks', () => {
  const ittValues = fc.array(fc.integer({ min: 100, max: 1300 }), { minLength: 1, maxLength: 300 });
  fc.assert(
    fc.property(ittValues, (values) => {
      const { minimum, maximum, ticks } = calculateChartScale(values);
      expect(values.filter((value) => value < minimum || value > maximum)).toEqual([]);
      expect([3, 4, 5]).toContain(ticks.length);
    }),
    { seed: 1 },
  );
});

it('centres a single point', () => {
  expect(calculateChartX(0, 1, FRAME)).toBe(110);
});

it('spreads 300 points between the insets', () => {
  expect([calculateChartX(0, 300, FRAME), calculateChartX(299, 300, FRAME)]).toEqual([10, 210]);
});

it('draws a higher value nearer the top', () => {
  const scale = { minimum: 670, maximum: 690, ticks: [670, 680, 690] };
  expect([690, 685, 670].map((value) => calculateChartY(value, scale, FRAME))).toEqual([
    10, 35, 110,
  ]);
});

it.each([
  [[], 'No ITT readings yet.'],
  [[688], '1 ITT reading, Jan 1, 2027: 688 °C.'],
  [
    [680, 675, 691, 688],
    '4 ITT readings, Jan 1 – 4, 2027. First 680 °C, latest 688 °C, lowest 675 °C, highest 691 °C.',
  ],
])('describes the values %j in text', (values, expectedText) => {
  const points = values.map((ittCelsius, index) => ({
    entryId: String(index),
    takenAt: Date.UTC(2027, 0, index + 1),
    ittCelsius,
  }));
  expect(describeIttPoints(points)).toBe(expectedText);
});
