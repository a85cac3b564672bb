import clamp from 'lodash/clamp';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM, WORLD_CAMERA } from '@/components/map/camera';
import {
  interpolateCoordinate,
  offsetCoordinate,
  unprojectFromScreen,
} from '@/components/map/projection';
import { runAnimation } from '@/components/map/run-animation';
import type { CameraUpdate, MapCamera, MapViewProps, ScreenPoint } from '@/types/map';

const IDLE_DELAY_MS = 80;
/** Replaces the world view, in which this map has nothing to draw. */
const CITY_CAMERA: CameraUpdate = {
  center: { lat: 43.65, lon: -79.385 },
  zoom: 11.5,
  durationMs: 0,
};

interface InteractiveCamera {
  camera: MapCamera;
  startGesture: () => void;
  panBy: (offset: ScreenPoint) => void;
  zoomBy: (zoomDelta: number, focalPoint: ScreenPoint) => void;
}

/** Holds the displayed camera, which both `camera` updates and gestures move. */
export function useInteractiveCamera({
  camera: requestedCamera,
  size,
  onGestureStart,
  onCameraIdle,
}: MapViewProps): InteractiveCamera {
  const update = requestedCamera.zoom === WORLD_CAMERA.zoom ? CITY_CAMERA : requestedCamera;
  const [camera, setCamera] = useState<MapCamera>(update);
  const cancelAnimationRef = useRef<() => void>(undefined);
  const getCamera = useEffectEvent(() => camera);
  const reportIdle = useEffectEvent(onCameraIdle);

  useEffect(() => {
    const start = getCamera();
    if (start === update) {
      return undefined;
    }
    cancelAnimationRef.current = runAnimation(update.durationMs, (progress) => {
      setCamera(interpolateCamera(start, update, progress));
    });
    return cancelAnimationRef.current;
  }, [update]);

  useEffect(() => {
    const timer = setTimeout(() => reportIdle(camera), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  return {
    camera,
    startGesture: () => {
      cancelAnimationRef.current?.();
      onGestureStart();
    },
    panBy: ({ x, y }) =>
      setCamera(({ center, zoom }) => ({
        center: offsetCoordinate(center, { x: -x, y: -y }, zoom),
        zoom,
      })),
    zoomBy: (zoomDelta, focalPoint) =>
      setCamera((current) => {
        const zoom = clamp(current.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
        const anchor = unprojectFromScreen(focalPoint, { ...current, ...size });
        const offset = { x: size.width / 2 - focalPoint.x, y: size.height / 2 - focalPoint.y };
        return { center: offsetCoordinate(anchor, offset, zoom), zoom };
      }),
  };
}

/** Interpolates the visible extent, not the zoom, so that the destination stays on the screen. */
function interpolateCamera(start: MapCamera, end: MapCamera, progress: number): MapCamera {
  const extent = 2 ** -start.zoom * (1 - progress) + 2 ** -end.zoom * progress;
  return {
    center: interpolateCoordinate(start.center, end.center, progress),
    zoom: -Math.log2(extent),
  };
}
