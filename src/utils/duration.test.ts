import { formatDuration, formatRelativeTime, getDurationFigure } from './duration';

it.each([
  [45, '45 s'],
  [1290, '21 min'],
  [3630, '1 h'],
  [5040, '1 h 24 min'],
  [183_600, '2 d 3 h'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  [1440, { value: '24', unit: 'min' }],
  [11_100, { value: '3:05', unit: 'h' }],
  [3_049_200, { value: '847', unit: 'h' }],
])('splits %d s into a value and a unit', (durationS, expected) => {
  expect(getDurationFigure(durationS)).toEqual(expected);
});

it.each([
  ['2027-01-08T12:00:30Z', 'now'],
  ['2027-01-08T11:59:56Z', '4 s ago'],
  ['2027-01-07T14:00:00Z', '22 h ago'],
])('formats %s relative to noon as "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, '2027-01-08T12:00:00Z')).toBe(expected);
});
