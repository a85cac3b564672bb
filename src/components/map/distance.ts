import type { Coordinate } from '@/types/map';

import { getMetersPerPoint, projectToWorld } from './projection';

/** Measured on the map at the scale of `start`, which is accurate over tens of kilometers. */
export function getDistanceM(start: Coordinate, end: Coordinate): number {
  const startPoint = projectToWorld(start, 0);
  const endPoint = projectToWorld(end, 0);
  const distance = Math.hypot(endPoint.x - startPoint.x, endPoint.y - startPoint.y);
  return distance * getMetersPerPoint(start.lat, 0);
}
