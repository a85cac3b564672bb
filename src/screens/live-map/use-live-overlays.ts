import { useMemo, useState } from 'react';

import { createGeofenceOverlays } from '@/components/map/geofence-overlays';
import { createTrailPolylines } from '@/components/map/overlay-styles';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useGeofences } from '@/hooks/use-geofences';
import type { Coordinate, MapPolyline } from '@/types/map';

export type GeofenceLayer = ReturnType<typeof useGeofenceLayer>;

/** The layer holds the active geofences. */
export function useGeofenceLayer() {
  const { tones } = useAppTheme();
  const { data } = useGeofences();
  const [isVisible, setIsVisible] = useState(true);
  const geofences = useMemo(() => data?.filter(({ active }) => active) ?? [], [data]);
  const overlays = useMemo(
    () => createGeofenceOverlays(isVisible ? geofences : [], tones),
    [isVisible, geofences, tones],
  );

  return {
    overlays,
    hasGeofences: geofences.length > 0,
    isVisible,
    toggleVisibility: () => setIsVisible(!isVisible),
  };
}

/** Extends the fetched `trail` to `position`, which the socket updates between refreshes. */
export function useTrailPolylines(
  trail: Coordinate[] | undefined,
  position: Coordinate | undefined,
): MapPolyline[] {
  return useMemo(
    () =>
      trail?.length && position
        ? createTrailPolylines([...trail, { lat: position.lat, lon: position.lon }])
        : [],
    [trail, position],
  );
}
