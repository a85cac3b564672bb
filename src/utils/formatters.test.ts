import { formatDayLabel, formatDayRange } from './days';
import { formatDuration, formatRelativeTime, getDurationFigure } from './duration';
import { createFormatters } from './formatters';
import { formatCompassPoint, formatLocation } from './location';
import { parseDecimal } from './numbers';
import { getInitials } from './text';

const metric = createFormatters('km', 'Europe/Berlin');
const imperial = createFormatters('mi', 'America/Toronto');

describe('units', () => {
  it.each([
    [7.44, '7.4 km', '4.6 mi'],
    [1284.4, '1,284 km', '798 mi'],
  ])('formats a distance of %d km', (distanceKm, expectedMetric, expectedImperial) => {
    expect(metric.formatDistance(distanceKm)).toBe(expectedMetric);
    expect(imperial.formatDistance(distanceKm)).toBe(expectedImperial);
  });

  it('formats a speed in miles per hour', () => {
    expect(imperial.formatSpeed(100)).toBe('62 mph');
  });

  it.each([
    [250, '250 m', '820 ft'],
    [1500, '1.5 km', '0.9 mi'],
  ])('formats a length of %d m', (lengthM, expectedMetric, expectedImperial) => {
    expect(metric.formatLength(lengthM)).toBe(expectedMetric);
    expect(imperial.formatLength(lengthM)).toBe(expectedImperial);
  });

  it.each([
    [' 12.5 ', 12.5],
    ['12,5', 12.5],
    ['0,125', 0.125],
    ['1,500', 1500],
    ['1 500,5', 1500.5],
    ['', null],
    ['1,2,3', null],
    ['1e3', null],
  ])('parses %j as %p', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });
});

describe('durations', () => {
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
});

describe('days and times', () => {
  it('formats a time in the workspace time zone', () => {
    expect(imperial.formatTime('2027-01-08T19:13:26Z', { hasSeconds: true })).toBe('14:13:26');
  });

  it('assigns an instant to its day in the workspace time zone', () => {
    expect(imperial.getDay('2027-01-09T03:00:00Z')).toBe('2027-01-08');
  });

  it('bounds the day of a daylight-saving change to 23 hours', () => {
    expect(metric.getDayBounds({ firstDay: '2027-03-28', lastDay: '2027-03-28' })).toEqual({
      from: '2027-03-27T23:00:00.000Z',
      to: '2027-03-28T22:00:00.000Z',
    });
  });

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
});

describe('locations', () => {
  it.each([
    [{ address: 'King St W', geofenceName: 'Rail Yard', lat: 43.6, lon: -79.4 }, 'King St W'],
    [{ address: null, geofenceName: 'Rail Yard', lat: 43.6, lon: -79.4 }, 'Rail Yard'],
    [{ address: null, lat: 0, lon: -79.4 }, '0.0000, -79.4000'],
    [null, 'No position yet'],
  ])('formats %j as "%s"', (location, expected) => {
    expect(formatLocation(location)).toBe(expected);
  });

  it.each([
    [90, 'E'],
    [343, 'NNW'],
    [359, 'N'],
  ])('names heading %d as %s', (heading, expected) => {
    expect(formatCompassPoint(heading)).toBe(expected);
  });
});

it.each([
  [' maya  van Okafor ', 'MO'],
  ['Дев', 'Д'],
])('abbreviates %j to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
