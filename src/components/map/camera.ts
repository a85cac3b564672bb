import clamp from 'lodash/clamp';

import type { Coordinate, MapCamera, MapPadding, MapSize } from '@/types/map';

import {
  getMetersPerPoint,
  offsetCoordinate,
  projectToWorld,
  unprojectFromWorld,
} from './projection';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;
const DEFAULT_MAX_FIT_ZOOM = 16;
/** Leaves space for a marker and its label. */
const DEFAULT_FIT_MARGIN = 40;
const MIN_FIT_EXTENT = 48;
export const WORLD_CAMERA: MapCamera = { center: { lat: 30, lon: 0 }, zoom: 2 };

interface FitTarget {
  /** An empty array shows the whole world. */
  coordinates: readonly Coordinate[];
  maxZoom?: number;
  /** The space around the coordinates, in points. */
  margin?: number;
}

export type CameraTarget = FitTarget | MapCamera;

/** Returns the camera that shows `target` in the middle of the area inside `padding`. */
export function resolveCamera(target: CameraTarget, size: MapSize, padding: MapPadding): MapCamera {
  const paddedSize = {
    width: size.width - padding.left - padding.right,
    height: size.height - padding.top - padding.bottom,
  };
  const { center, zoom } = 'coordinates' in target ? fitCoordinates(target, paddedSize) : target;
  const offset = { x: (padding.right - padding.left) / 2, y: (padding.bottom - padding.top) / 2 };
  return { center: offsetCoordinate(center, offset, zoom), zoom };
}

/** The inverse of `resolveCamera`: returns the target that `camera` shows inside `padding`. */
export function getPaddedCamera({ center, zoom }: MapCamera, padding: MapPadding): MapCamera {
  const offset = { x: (padding.left - padding.right) / 2, y: (padding.top - padding.bottom) / 2 };
  return { center: offsetCoordinate(center, offset, zoom), zoom };
}

/** Returns two opposite corners of the circle's bounding box. */
export function getCircleCorners(center: Coordinate, radiusM: number): Coordinate[] {
  const radius = radiusM / getMetersPerPoint(center.lat, 0);
  return [-radius, radius].map((offset) => offsetCoordinate(center, { x: offset, y: offset }, 0));
}

function fitCoordinates(target: FitTarget, size: MapSize): MapCamera {
  const { coordinates, maxZoom = DEFAULT_MAX_FIT_ZOOM, margin = DEFAULT_FIT_MARGIN } = target;
  if (coordinates.length === 0) {
    return WORLD_CAMERA;
  }
  const { northWest, southEast } = getBounds(coordinates);
  const min = projectToWorld(northWest, 0);
  const max = projectToWorld(southEast, 0);
  const scale = Math.min(
    Math.max(size.width - 2 * margin, MIN_FIT_EXTENT) / (max.x - min.x),
    Math.max(size.height - 2 * margin, MIN_FIT_EXTENT) / (max.y - min.y),
  );
  return {
    center: unprojectFromWorld({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }, 0),
    zoom: clamp(Math.log2(scale), MIN_ZOOM, maxZoom),
  };
}

function getBounds(coordinates: readonly Coordinate[]): {
  northWest: Coordinate;
  southEast: Coordinate;
} {
  const northWest = { lat: -Infinity, lon: Infinity };
  const southEast = { lat: Infinity, lon: -Infinity };
  for (const { lat, lon } of coordinates) {
    northWest.lat = Math.max(northWest.lat, lat);
    northWest.lon = Math.min(northWest.lon, lon);
    southEast.lat = Math.min(southEast.lat, lat);
    southEast.lon = Math.max(southEast.lon, lon);
  }
  return { northWest, southEast };
}
