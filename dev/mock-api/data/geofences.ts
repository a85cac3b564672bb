import type { GeofenceRead } from '@/types/api';

import { createMockStore } from '../store';

export function buildGeofence(overrides: Partial<GeofenceRead> = {}): GeofenceRead {
  return {
    id: 'geofence-1',
    name: 'Rail Yard',
    type: 'restricted',
    shape: 'circle',
    center: { lat: 43.6392, lon: -79.4125 },
    radiusM: 500,
    vertices: null,
    speedLimitKmh: null,
    notifyOn: ['enter', 'exit'],
    active: true,
    vehiclesInsideCount: 0,
    ...overrides,
  };
}

export const mockGeofences = createMockStore(() => [
  buildGeofence(),
  buildGeofence({
    id: 'geofence-2',
    name: 'Port Lands Depot',
    type: 'allowed',
    shape: 'polygon',
    center: null,
    radiusM: null,
    vertices: [
      { lat: 43.6475, lon: -79.3575 },
      { lat: 43.651, lon: -79.344 },
      { lat: 43.644, lon: -79.341 },
      { lat: 43.6405, lon: -79.3545 },
    ],
    vehiclesInsideCount: 1,
  }),
]);
