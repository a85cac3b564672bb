import clamp from 'lodash/clamp';

import type { Coordinate, MapViewport, ScreenPoint } from '@/types/map';

const TILE_SIZE = 256;
const MAX_MERCATOR_LATITUDE = 85.051129;
const EQUATOR_LENGTH_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Web Mercator: returns points from the north-west corner of the world at `zoom`. */
export function projectToWorld({ lat, lon }: Coordinate, zoom: number): ScreenPoint {
  const worldSize = getWorldSize(zoom);
  const latitude = clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: (lon / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectFromWorld({ x, y }: ScreenPoint, zoom: number): Coordinate {
  const worldSize = getWorldSize(zoom);
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x / worldSize - 0.5) * 360,
  };
}

export function projectToScreen(coordinate: Coordinate, viewport: MapViewport): ScreenPoint {
  const point = projectToWorld(coordinate, viewport.zoom);
  const center = projectToWorld(viewport.center, viewport.zoom);
  return {
    x: point.x - center.x + viewport.width / 2,
    y: point.y - center.y + viewport.height / 2,
  };
}

export function unprojectFromScreen({ x, y }: ScreenPoint, viewport: MapViewport): Coordinate {
  const offset = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  return offsetCoordinate(viewport.center, offset, viewport.zoom);
}

/** Returns the coordinate that is `offset` points from `origin` at `zoom`. */
export function offsetCoordinate(
  origin: Coordinate,
  offset: ScreenPoint,
  zoom: number,
): Coordinate {
  const { x, y } = projectToWorld(origin, zoom);
  return unprojectFromWorld({ x: x + offset.x, y: y + offset.y }, zoom);
}

export function getMetersPerPoint(latitude: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(latitude * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

/** `progress` is in [0, 1]. */
export function interpolateCoordinate(
  start: Coordinate,
  end: Coordinate,
  progress: number,
): Coordinate {
  return {
    lat: start.lat + (end.lat - start.lat) * progress,
    lon: start.lon + (end.lon - start.lon) * progress,
  };
}
