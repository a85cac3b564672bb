import type { GeofenceType } from '@/types/api';

import type { Tone } from './theme';

export const GEOFENCE_TYPES: GeofenceType[] = ['allowed', 'restricted', 'speed', 'alert'];

export const GEOFENCE_TYPE_TONES: Record<GeofenceType, Tone> = {
  allowed: 'green',
  restricted: 'red',
  speed: 'amber',
  alert: 'blue',
};
