import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinate, MapMarker, MarkerPose } from '@/types/map';

import { interpolateCoordinate } from './projection';
import { MAP_ANIMATION_DURATION_MS, runAnimation } from './run-animation';

/** Connects `MapViewHandle.moveMarker` to the mounted markers, by marker id. */
export type PoseListeners = Map<string, (pose: MarkerPose) => void>;

/** Returns `marker` as it appears in the current frame. */
export function useAnimatedMarker(marker: MapMarker, poseListeners: PoseListeners): MapMarker {
  const [pose, setPose] = useState<MarkerPose>();
  const isMotionReduced = useReducedMotion();
  const isAnimated = marker.isAnimated === true && !isMotionReduced;
  const coordinate = useAnimatedCoordinate(marker.coordinate, isAnimated);

  useLayoutEffect(() => {
    poseListeners.set(marker.id, setPose);
    return () => {
      poseListeners.delete(marker.id);
    };
  }, [marker.id, poseListeners]);

  return applyMarkerPose(marker, pose ?? { coordinate });
}

function applyMarkerPose(marker: MapMarker, pose: MarkerPose): MapMarker {
  const { icon } = marker;
  return {
    ...marker,
    coordinate: pose.coordinate,
    icon: icon.kind === 'vehicle' ? { ...icon, heading: pose.heading ?? icon.heading } : icon,
    label: pose.label ?? marker.label,
  };
}

function useAnimatedCoordinate({ lat, lon }: Coordinate, isAnimated: boolean): Coordinate {
  const [frameCoordinate, setFrameCoordinate] = useState({ lat, lon });
  const startRef = useRef(frameCoordinate);

  if (!isAnimated && (frameCoordinate.lat !== lat || frameCoordinate.lon !== lon)) {
    setFrameCoordinate({ lat, lon });
  }

  useEffect(() => {
    startRef.current = frameCoordinate;
  }, [frameCoordinate]);

  useEffect(() => {
    const start = startRef.current;
    if (start.lat === lat && start.lon === lon) {
      return undefined;
    }
    return runAnimation(MAP_ANIMATION_DURATION_MS, (progress) => {
      setFrameCoordinate(interpolateCoordinate(start, { lat, lon }, progress));
    });
  }, [lat, lon, isAnimated]);

  return frameCoordinate;
}
