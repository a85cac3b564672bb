import { formatDayLabel, formatDayRange } from './days';

it.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-08', 'Fri 8 Jan'],
  ['2026-12-29', '29 Dec 2026'],
])('labels %s as "%s"', (day, expected) => {
  expect(formatDayLabel(day, '2027-01-10')).toBe(expected);
});

it.each([
  ['2027-01-08', '2027-01-08', '8 Jan'],
  ['2027-01-02', '2027-01-08', '2 – 8 Jan'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('formats the range from %s to %s', (firstDay, lastDay, expected) => {
  expect(formatDayRange({ firstDay, lastDay }, '2027-02-10')).toBe(expected);
});
