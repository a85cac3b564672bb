import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';

import { getDistanceM } from '@/components/map/distance';
import { createGeofenceOverlays, getGeofenceExtent } from '@/components/map/geofence-overlays';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useGeofences } from '@/hooks/use-geofences';
import type { Coordinate } from '@/types/map';

/** The map renders its shapes again on each frame of a drag. */
const MAX_NEARBY_COUNT = 30;

/** Returns the other geofences around `center`, drawn as if paused so that they have no color. */
export function useNearbyOverlays(editedId: string | undefined, center: Coordinate | undefined) {
  const { tones } = useAppTheme();
  const { data: geofences } = useGeofences();

  return useMemo(() => {
    if (!geofences || !center) return createGeofenceOverlays([], tones);
    const otherGeofences = geofences.filter(({ id }) => id !== editedId);
    const nearbyGeofences = sortBy(otherGeofences, (geofence) =>
      getDistanceM(center, getGeofenceExtent(geofence)[0]),
    ).slice(0, MAX_NEARBY_COUNT);
    return createGeofenceOverlays(
      nearbyGeofences.map((geofence) => ({ ...geofence, active: false })),
      tones,
    );
  }, [geofences, editedId, center, tones]);
}
