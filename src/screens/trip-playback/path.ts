import { addSeconds } from 'date-fns/addSeconds';
import { millisecondsInSecond } from 'date-fns/constants';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import { interpolateCoordinate } from '@/components/map/projection';
import type { PathPoint, TripRead } from '@/types/api';

/** Seconds from the start of `trip` to `timestamp`. */
export function getOffsetS(trip: TripRead, timestamp: string): number {
  return (Date.parse(timestamp) - Date.parse(trip.start)) / millisecondsInSecond;
}

export function getTimeAt(trip: TripRead, offsetS: number): Date {
  return addSeconds(trip.start, offsetS);
}

/** Returns the vehicle's state at `offsetS`. Outside the path it is the nearest end, exactly. */
export function interpolatePath(path: PathPoint[], offsetS: number): PathPoint {
  const nextIndex = sortedLastIndexBy<{ offsetS: number }>(path, { offsetS }, 'offsetS');
  if (nextIndex === 0) return path[0];
  const start = path[nextIndex - 1];
  if (nextIndex === path.length) return start;

  const end = path[nextIndex];
  const progress = (offsetS - start.offsetS) / (end.offsetS - start.offsetS);
  const shortestTurn = ((end.heading - start.heading + 540) % 360) - 180;
  return {
    ...interpolateCoordinate(start, end, progress),
    offsetS,
    heading: (start.heading + shortestTurn * progress + 360) % 360,
    speedKmh: start.speedKmh + (end.speedKmh - start.speedKmh) * progress,
    distanceKm: start.distanceKm + (end.distanceKm - start.distanceKm) * progress,
  };
}

/** Returns both ends of `path` and the fastest point of each of `intervalCount` equal intervals. */
export function samplePeakSpeeds(path: PathPoint[], intervalCount: number): PathPoint[] {
  const lastPoint = path[path.length - 1];
  const peaksByInterval = new Map<number, PathPoint>();
  for (const point of path.slice(1, -1)) {
    const intervalIndex = Math.floor((point.offsetS / lastPoint.offsetS) * intervalCount);
    const peak = peaksByInterval.get(intervalIndex);
    if (!peak || point.speedKmh > peak.speedKmh) peaksByInterval.set(intervalIndex, point);
  }
  return [path[0], ...peaksByInterval.values(), lastPoint];
}
