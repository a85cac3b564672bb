import inRange from 'lodash/inRange';
import { useRef, useState } from 'react';

import type { CameraTarget } from '@/components/map/camera';
import { projectToScreen } from '@/components/map/projection';
import type { Coordinate, MapPadding, MapViewport } from '@/types/map';

/** Fits the route. After the user zooms in, it pans whenever the marker leaves the visible area. */
export function usePlaybackCamera(path: Coordinate[], padding: Pick<MapPadding, 'top' | 'bottom'>) {
  const [target, setTarget] = useState<CameraTarget>({ coordinates: path });
  // Null after the user has moved the map.
  const [fittedPath, setFittedPath] = useState<Coordinate[] | null>(path);
  // Null while the camera moves.
  const viewportRef = useRef<MapViewport>(null);
  // False while the user looks at a part of the map that the marker is not in.
  const isFollowingRef = useRef(false);

  function fitRoute(): void {
    setTarget({ coordinates: path });
    setFittedPath(path);
  }

  // The path of a running trip grows.
  if (fittedPath && fittedPath !== path) fitRoute();

  function followMarker(coordinate: Coordinate): void {
    const viewport = viewportRef.current;
    if (fittedPath || !viewport) return;
    const { x, y } = projectToScreen(coordinate, viewport);
    if (inRange(x, viewport.width) && inRange(y, padding.top, viewport.height - padding.bottom)) {
      isFollowingRef.current = true;
    } else if (isFollowingRef.current) {
      viewportRef.current = null;
      setTarget({ center: coordinate, zoom: viewport.zoom });
    }
  }

  function handleGestureStart(): void {
    setFittedPath(null);
    viewportRef.current = null;
    isFollowingRef.current = false;
  }

  function handleViewportChange(viewport: MapViewport): void {
    viewportRef.current = viewport;
  }

  return { target, fitRoute, followMarker, handleGestureStart, handleViewportChange };
}
