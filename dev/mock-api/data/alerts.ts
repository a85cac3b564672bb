import type { AlertDetail, AlertRead, GeofenceSnapshot } from '@/types/api';

import { createMockStore } from '../store';
import { getPastTimestamp } from '../time';

const RAIL_YARD: GeofenceSnapshot = {
  name: 'Rail Yard',
  type: 'restricted',
  shape: 'circle',
  center: { lat: 43.6395, lon: -79.4185 },
  radiusM: 500,
  vertices: null,
  speedLimitKmh: null,
};

export function buildAlert(overrides: Partial<AlertRead> = {}): AlertRead {
  return {
    id: 'alert-1',
    vehicleId: 'vehicle-1',
    vehicle: { id: 'vehicle-1', name: 'Van 07', plate: 'BKTR 482', photoUrl: null },
    operatorId: 'operator-1',
    tripId: 'trip-1',
    geofenceId: 'geofence-1',
    geofence: RAIL_YARD,
    kind: 'enter',
    severity: 'critical',
    ts: getPastTimestamp(2),
    raisedAt: overrides.ts ?? getPastTimestamp(2),
    lat: 43.6412,
    lon: -79.4151,
    heading: 254,
    address: 'King St W, Liberty Village',
    value: null,
    limit: null,
    acknowledgedAt: null,
    acknowledgedBy: null,
    ...overrides,
  };
}

export function buildAlertDetail(overrides: Partial<AlertDetail> = {}): AlertDetail {
  const alert = buildAlert(overrides);
  return {
    operatorName: 'Dev Raman',
    operatorContact: { id: 'operator-1', name: 'Dev Raman', phone: '+14165550107' },
    playableTripId: alert.tripId,
    trail: [
      { lat: 43.6428, lon: -79.4075 },
      { lat: 43.6412, lon: -79.4151 },
    ],
    ...alert,
    acknowledgedByName: alert.acknowledgedAt && 'Maya Okafor',
  };
}

/** Newest first. */
export const mockAlerts = createMockStore(() => [
  buildAlert(),
  buildAlert({
    id: 'alert-2',
    kind: 'speeding',
    severity: 'warning',
    ts: getPastTimestamp(9),
    geofenceId: 'geofence-2',
    geofence: { ...RAIL_YARD, name: 'Lake Shore Works', type: 'speed', speedLimitKmh: 60 },
    value: 72,
    limit: 60,
  }),
  buildAlert({
    id: 'alert-3',
    vehicleId: 'vehicle-2',
    vehicle: { id: 'vehicle-2', name: 'Truck 12', plate: 'AX 41207', photoUrl: null },
    operatorId: 'operator-2',
    kind: 'idle',
    severity: 'info',
    ts: getPastTimestamp(51),
    geofenceId: null,
    geofence: null,
    value: 10,
    limit: 10,
  }),
]);
