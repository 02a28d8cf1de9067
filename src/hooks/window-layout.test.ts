import { calculateWindowLayout } from './window-layout';

it.each([
  [679, false],
  [680, true],
])('at width %d, hasTwoColumns is %s', (width, expected) => {
  expect(calculateWindowLayout(width, 1).hasTwoColumns).toBe(expected);
});

it.each([
  [1099, false],
  [1100, true],
])('at width %d, hasSidebar is %s', (width, expected) => {
  expect(calculateWindowLayout(width, 1).hasSidebar).toBe(expected);
});

it('stacks a tablet layout when fontScale is above 1.2', () => {
  expect(calculateWindowLayout(1180, 1.3)).toMatchObject({ isStacked: true, hasTwoColumns: false });
});
