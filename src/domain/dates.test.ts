import {
  formatDate,
  formatDateRange,
  formatUtcDateTime,
  getLocalDate,
  getUtcInstant,
} from './dates';

// `npm run test:zones` runs this file in zones with DST and on both sides of the date line.

it.each([
  ['New York', '2027-03-14T02:30:00Z', 'Mar 14, 2027 02:30Z'],
  ['Auckland', '2027-09-26T02:30:00Z', 'Sep 26, 2027 02:30Z'],
  ['Santiago', '2027-09-05T00:30:00Z', 'Sep 5, 2027 00:30Z'],
])('formats a UTC time that is in the DST gap of %s', (_zone, isoText, expected) => {
  expect(formatUtcDateTime(Date.parse(isoText))).toBe(expected);
});

it('adds minutes to a UTC date across midnight and a DST change', () => {
  expect(getUtcInstant('2027-03-13', 1440 + 450)).toBe(Date.parse('2027-03-14T07:30:00Z'));
});

it('formats a calendar date without shifting it', () => {
  expect(formatDate('2027-02-17')).toBe('Feb 17, 2027');
});

it('takes the local date of a late evening from the device zone', () => {
  expect(getLocalDate(new Date(2027, 1, 17, 23, 30).getTime())).toBe('2027-02-17');
});

it.each([
  ['2027-01-08', '2027-01-08', 'Jan 8, 2027'],
  ['2027-01-08', '2027-01-09', 'Jan 8 – 9, 2027'],
  ['2027-01-30', '2027-02-02', 'Jan 30 – Feb 2, 2027'],
  ['2026-12-30', '2027-01-02', 'Dec 30, 2026 – Jan 2, 2027'],
])('formats the range %s to %s', (firstDate, lastDate, expected) => {
  expect(formatDateRange(firstDate, lastDate)).toBe(expected);
});

it('omits the current year from a range', () => {
  expect(formatDateRange('2027-01-08', '2027-01-09', '2027-06-01')).toBe('Jan 8 – 9');
});
