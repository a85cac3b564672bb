import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { CameraUpdate, MapPadding, MapSize } from '@/types/map';

import { resolveCamera, type CameraTarget } from './camera';
import { MAP_ANIMATION_DURATION_MS } from './run-animation';

interface TargetCamera {
  camera: CameraUpdate | null;
  /** Stops size and padding changes from moving the camera until `target` changes. */
  releaseTarget: () => void;
}

export function useTargetCamera(
  target: CameraTarget | null,
  { width, height }: MapSize,
  { top, right, bottom, left }: MapPadding,
): TargetCamera {
  const durationMs = useReducedMotion() ? 0 : MAP_ANIMATION_DURATION_MS;

  const resolved = useMemo(() => {
    const camera = target && resolveCamera(target, { width, height }, { top, right, bottom, left });
    return { target, camera: camera && { ...camera, durationMs } };
  }, [target, width, height, top, right, bottom, left, durationMs]);
  const [released, setReleased] = useState<typeof resolved>();

  const current = released?.target === target ? released : resolved;
  return { camera: current.camera, releaseTarget: () => setReleased(current) };
}
