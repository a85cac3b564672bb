import sortBy from 'lodash/sortBy';

import type { Coordinate } from '@/types/map';

import type { CameraTarget } from './camera';

export const STREET_ZOOM = 14;
const MAX_FULLY_FITTED_COUNT = 12;
const FITTED_RATIO = 0.7;

/** A few distant vehicles would zoom the first view out until all others form one cluster. */
function omitOutliers(coordinates: Coordinate[]): Coordinate[] {
  if (coordinates.length <= MAX_FULLY_FITTED_COUNT) return coordinates;
  const medianIndex = Math.floor(coordinates.length / 2);
  const medianLat = sortBy(coordinates, 'lat')[medianIndex].lat;
  const medianLon = sortBy(coordinates, 'lon')[medianIndex].lon;
  const sorted = sortBy(coordinates, ({ lat, lon }) =>
    Math.hypot(lat - medianLat, lon - medianLon),
  );
  return sorted.slice(0, Math.ceil(sorted.length * FITTED_RATIO));
}

/** Returns the first view of a fleet whose vehicles are at `coordinates`. */
export function getFleetTarget(coordinates: Coordinate[]): CameraTarget {
  return { coordinates: omitOutliers(coordinates), maxZoom: STREET_ZOOM };
}
