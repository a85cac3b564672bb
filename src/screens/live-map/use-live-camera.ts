import { useMemo, useState } from 'react';

import { getPaddedCamera, type CameraTarget } from '@/components/map/camera';
import { getFleetTarget, STREET_ZOOM } from '@/components/map/fleet-target';
import { usePositionSelector } from '@/hooks/use-positions';
import type { LatestPosition } from '@/types/api';
import type { Coordinate, MapPadding, MapViewport } from '@/types/map';

const WORLD_TARGET: CameraTarget = { coordinates: [] };

/** The first positions are fitted once. After that only the user moves this target. */
export function useFleetCamera() {
  const [target, setTarget] = useState<CameraTarget | null>(null);
  const firstPositions = usePositionSelector((positions) => (target ? undefined : positions));

  function fitCoordinates(coordinates: Coordinate[], maxZoom = STREET_ZOOM): void {
    if (coordinates.length > 0) setTarget({ coordinates, maxZoom });
  }

  /** Makes `viewport` the view that the map returns to when a snapshot closes. */
  function saveViewport(viewport: MapViewport, padding: MapPadding): void {
    setTarget(getPaddedCamera(viewport, padding));
  }

  if (target === null && firstPositions?.length) setTarget(getFleetTarget(firstPositions));

  return { target: target ?? (firstPositions ? WORLD_TARGET : null), fitCoordinates, saveViewport };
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
