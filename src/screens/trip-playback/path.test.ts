import range from 'lodash/range';

import type { PathPoint } from '@/types/api';
import { createUnitFormatters } from '@/utils/units';

import { interpolatePath, samplePeakSpeeds } from './path';
import { buildSegments } from './segments';

const METRIC_UNITS = createUnitFormatters('km');

/** Each speed is held for `intervalS` and reported at the end of that interval. */
function buildPath(speedsKmh: number[], intervalS = 60): PathPoint[] {
  const path = [{ lat: 52, lon: 13, heading: 0, offsetS: 0, speedKmh: 0, distanceKm: 0 }];
  speedsKmh.forEach((speedKmh, index) => {
    const distanceKm = path[index].distanceKm + (speedKmh * intervalS) / 3600;
    path.push({ ...path[0], offsetS: (index + 1) * intervalS, speedKmh, distanceKm });
  });
  return path;
}

describe('interpolatePath', () => {
  const start = { lat: 52, lon: 13, heading: 350, offsetS: 0, speedKmh: 20, distanceKm: 0 };
  const end = { lat: 53, lon: 15, heading: 30, offsetS: 10, speedKmh: 40, distanceKm: 0.3 };

  it('interpolates every field and turns along the shorter arc', () => {
    expect(interpolatePath([start, end], 5)).toEqual({
      lat: 52.5,
      lon: 14,
      heading: 10,
      offsetS: 5,
      speedKmh: 30,
      distanceKm: 0.15,
    });
  });

  it.each([
    [-1, start],
    [10, end],
    [99, end],
  ])('returns the nearest end at offset %d', (offsetS, expected) => {
    expect(interpolatePath([start, end], offsetS)).toBe(expected);
  });
});

describe('samplePeakSpeeds', () => {
  it('keeps both ends and the peak of each interval', () => {
    const samples = samplePeakSpeeds(buildPath([10, 97, 20, 30, 50, 40, 10, 5]), 2);

    expect(samples.map(({ speedKmh }) => speedKmh)).toEqual([0, 97, 50, 5]);
  });
});

describe('buildSegments', () => {
  it('starts a segment where the speed band changes', () => {
    const segments = buildSegments(buildPath([29, 30, 59, 60, 90]), METRIC_UNITS);

    expect(segments.map(({ tone, endOffsetS }) => [tone, endOffsetS])).toEqual([
      ['blue', 60],
      ['green', 180],
      ['amber', 240],
      ['red', 300],
    ]);
  });

  it('uses round limits in miles', () => {
    const segments = buildSegments(buildPath([30, 60, 90, 97]), createUnitFormatters('mi'));

    expect(segments.map(({ tone }) => tone)).toEqual(['blue', 'green', 'amber', 'red']);
  });

  it('absorbs a brief change of band', () => {
    const speedsKmh = range(120).map((index) => (index === 50 ? 65 : 50));

    expect(buildSegments(buildPath(speedsKmh, 1), METRIC_UNITS)).toHaveLength(1);
  });

  it('divides a 10-hour trip into at most 200 segments', () => {
    const speedsKmh = range(36_000).map((index) => (index % 120 < 60 ? 10 : 100));

    expect(buildSegments(buildPath(speedsKmh, 1), METRIC_UNITS)).toHaveLength(200);
  });

  it('returns no segment for a single fix', () => {
    expect(buildSegments(buildPath([]), METRIC_UNITS)).toEqual([]);
  });
});
