import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';

import { getPaddedCamera, type CameraTarget } from '@/components/map/camera';
import type { LatestPosition } from '@/types/api';
import type { Coordinate, MapPadding, MapViewport } from '@/types/map';

const STREET_ZOOM = 14;
const WORLD_TARGET: CameraTarget = { coordinates: [] };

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

/** The first positions are fitted once. After that only the user moves this target. */
export function useFleetCamera(positions: LatestPosition[] | undefined) {
  const [target, setTarget] = useState<CameraTarget | null>(null);

  function fitCoordinates(coordinates: Coordinate[], maxZoom = STREET_ZOOM): void {
    if (coordinates.length > 0) setTarget({ coordinates, maxZoom });
  }

  /** Makes `viewport` the view that the map returns to when a snapshot closes. */
  function saveViewport(viewport: MapViewport, padding: MapPadding): void {
    setTarget(getPaddedCamera(viewport, padding));
  }

  if (target === null && positions) fitCoordinates(omitOutliers(positions));

  return { target: target ?? (positions ? WORLD_TARGET : null), fitCoordinates, saveViewport };
}

/** Follows each newly selected vehicle until the user moves the map or stops following. */
export function useFollowCamera(position: LatestPosition | undefined, currentZoom = STREET_ZOOM) {
  const { vehicleId, lat, lon } = position ?? {};
  const [followed, setFollowed] = useState({ vehicleId, zoom: STREET_ZOOM });
  const [pausedTarget, setPausedTarget] = useState<CameraTarget | null>(null);

  function startFollowing(zoom: number): void {
    setFollowed({ vehicleId, zoom });
    setPausedTarget(null);
  }

  if (followed.vehicleId !== vehicleId) startFollowing(Math.max(currentZoom, STREET_ZOOM));

  const followTarget = useMemo(
    () =>
      lat === undefined || lon === undefined ? null : { center: { lat, lon }, zoom: followed.zoom },
    [lat, lon, followed],
  );
  const target = pausedTarget ?? followTarget;

  return {
    target,
    isFollowing: pausedTarget === null,
    stopFollowing: () => setPausedTarget(target),
    resumeFollowing: () => startFollowing(currentZoom),
  };
}
