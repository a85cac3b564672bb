// Forces the polyfill that Hermes runs; Node's own Intl would hide its faults.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';

import { formatInTimeZone } from './time-zone';

it.each([
  ['2027-01-09T04:30:00Z', 'America/Toronto', '2027-01-08 23:30'],
  ['2027-01-09T12:00:00Z', 'America/St_Johns', '2027-01-09 08:30'],
  ['2027-01-09T12:00:00Z', 'Asia/Kathmandu', '2027-01-09 17:45'],
  ['2027-01-09T12:00:00Z', 'UTC', '2027-01-09 12:00'],
  ['2027-01-09T12:00:00Z', 'GMT', '2027-01-09 12:00'],
  ['2027-01-09T12:00:00Z', 'America/Coyhaique', '2027-01-09 09:00'],
  ['2027-03-28T00:59:00Z', 'Europe/Berlin', '2027-03-28 01:59'],
  ['2027-03-28T01:00:00Z', 'Europe/Berlin', '2027-03-28 03:00'],
])('formats %s in %s as %s', (instant, timeZone, expectedText) => {
  expect(formatInTimeZone(instant, 'yyyy-MM-dd HH:mm', timeZone)).toBe(expectedText);
});
