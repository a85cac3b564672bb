import { GEOFENCE_TYPE_TONES } from '@/constants/geofence-type';
import type { AppTheme } from '@/constants/theme';
import type { GeofenceRead } from '@/types/api';
import type { Coordinate, MapOverlays } from '@/types/map';

import { getCircleCorners } from './camera';

/** Matches a stored geofence and the copy on an alert, which has no `id` or `active`. */
type GeofenceOutline = Pick<GeofenceRead, 'type' | 'center' | 'radiusM' | 'vertices'> &
  Partial<Pick<GeofenceRead, 'id' | 'active'>>;

type AreaOverlays = Pick<MapOverlays, 'circles' | 'polygons'>;

export function createGeofenceOverlays(
  geofences: readonly GeofenceOutline[],
  tones: AppTheme['tones'],
): AreaOverlays {
  const overlays: AreaOverlays = { circles: [], polygons: [] };
  geofences.forEach((geofence, index) => {
    const { id = `geofence-${index}`, type, center, radiusM, vertices, active = true } = geofence;
    const color = tones[active ? GEOFENCE_TYPE_TONES[type] : 'grey'].fill;
    if (center && radiusM) {
      overlays.circles.push({ id, center, radiusM, color });
    } else if (vertices) {
      overlays.polygons.push({ id, vertices, color });
    }
  });
  return overlays;
}

/** Returns coordinates whose bounds contain the geofence, for a camera target. */
export function getGeofenceExtent({ center, radiusM, vertices }: GeofenceOutline): Coordinate[] {
  return center && radiusM ? getCircleCorners(center, radiusM) : (vertices ?? []);
}
