import { getLast30Days, getPreviousMonth } from './logbook';

it('counts today as one of the last 30 days', () => {
  expect(getLast30Days('2027-03-20')).toEqual({ firstDate: '2027-02-19', lastDate: '2027-03-20' });
});

it.each([
  ['2027-01-10', '2026-12-01', '2026-12-31'],
  ['2028-03-31', '2028-02-01', '2028-02-29'],
])('gives the month before %s', (today, firstDate, lastDate) => {
  expect(getPreviousMonth(today)).toEqual({ firstDate, lastDate });
});
