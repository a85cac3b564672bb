import { formatCompassPoint, formatLocation } from './location';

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
