import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getCircleCorners, getPaddedCamera, type CameraTarget } from '@/components/map/camera';
import { getFleetTarget } from '@/components/map/fleet-target';
import { getGeofenceExtent } from '@/components/map/geofence-overlays';
import { latestPositionsQuery } from '@/services/position-cache';
import type { GeofenceRead } from '@/types/api';
import type { Coordinate, MapViewport } from '@/types/map';

import { useToolbarHeight } from './drawing-toolbar';

/** Handles have no labels, and on a small phone a wider margin would make them overlap. */
const FIT_MARGIN = 28;

export type EditorCamera = ReturnType<typeof useEditorCamera>;

/**
 * Fits the saved geofence, or the fleet for a new one. After `stopFitting`, a new `panelHeight`
 * leaves the map where it is, so that a growing form never moves it under the user's finger.
 */
export function useEditorCamera(geofence: GeofenceRead | undefined, panelHeight: number) {
  const padding = { top: useToolbarHeight(), right: 0, bottom: panelHeight, left: 0 };
  const [target, setTarget] = useState<CameraTarget | null>(
    geofence ? { coordinates: getGeofenceExtent(geofence), margin: FIT_MARGIN } : null,
  );
  const [viewport, setViewport] = useState<MapViewport>();
  const [isFitting, setIsFitting] = useState(true);
  const [previousPanelHeight, setPreviousPanelHeight] = useState(panelHeight);
  const positionsQuery = useQuery({ ...latestPositionsQuery, subscribed: target === null });

  if (target === null && !positionsQuery.isPending) {
    setTarget(getFleetTarget(positionsQuery.data ?? []));
  }
  if (panelHeight !== previousPanelHeight) {
    setPreviousPanelHeight(panelHeight);
    if (viewport && !isFitting) setTarget(getPaddedCamera(viewport, padding));
  }

  function fitCircle(center: Coordinate, radiusM: number) {
    setTarget({ coordinates: getCircleCorners(center, radiusM), margin: FIT_MARGIN });
    setIsFitting(true);
  }

  return {
    target,
    padding,
    viewport,
    setViewport,
    fitCircle,
    stopFitting: () => setIsFitting(false),
  };
}
