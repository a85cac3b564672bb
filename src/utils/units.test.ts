import { createUnitFormatters } from './units';

const metric = createUnitFormatters('km');
const imperial = createUnitFormatters('mi');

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
