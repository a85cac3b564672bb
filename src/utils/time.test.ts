import { createTimeFormatters } from './time';

const berlin = createTimeFormatters('Europe/Berlin');
const toronto = createTimeFormatters('America/Toronto');

it('formats a time in the workspace time zone', () => {
  expect(toronto.formatTime('2027-01-08T19:13:26Z', { hasSeconds: true })).toBe('14:13:26');
});

it('assigns an instant to its day in the workspace time zone', () => {
  expect(toronto.getDay('2027-01-09T03:00:00Z')).toBe('2027-01-08');
});

it('bounds the day of a daylight-saving change to 23 hours', () => {
  expect(berlin.getDayBounds({ firstDay: '2027-03-28', lastDay: '2027-03-28' })).toEqual({
    from: '2027-03-27T23:00:00.000Z',
    to: '2027-03-28T22:00:00.000Z',
  });
});
