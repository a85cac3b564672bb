import { addSeconds } from 'date-fns/addSeconds';

import type { PathPoint, TripDetail } from '@/types/api';

import { createMockStore } from '../store';
import { getPastTimestamp } from '../time';

const PATH: PathPoint[] = [
  { offsetS: 0, lat: 43.6452, lon: -79.3531, speedKmh: 0, heading: 345, distanceKm: 0 },
  { offsetS: 240, lat: 43.6502, lon: -79.3551, speedKmh: 72, heading: 250, distanceKm: 0.6 },
  { offsetS: 420, lat: 43.6385, lon: -79.392, speedKmh: 60, heading: 345, distanceKm: 4 },
  { offsetS: 840, lat: 43.6487, lon: -79.3963, speedKmh: 0, heading: 345, distanceKm: 5.3 },
];
const DURATION_S = 840;

export function buildTrip(overrides: Partial<TripDetail> = {}): TripDetail {
  const start = overrides.start ?? getPastTimestamp(101);
  const outline = PATH.map(({ lat, lon }) => ({ lat, lon }));
  return {
    id: 'trip-1',
    vehicleId: 'vehicle-1',
    vehicle: { id: 'vehicle-1', name: 'Van 07', plate: 'BKTR 482', photoUrl: null },
    operatorName: 'Dev Raman',
    start,
    end: addSeconds(start, DURATION_S).toISOString(),
    startPos: outline[0],
    endPos: outline[outline.length - 1],
    startAddress: 'Cherry St, Port Lands',
    endAddress: 'Spadina Ave, Downtown',
    distanceKm: 5.3,
    durationS: DURATION_S,
    idleS: 60,
    maxSpeedKmh: 72,
    days: [],
    alertCount: 0,
    highestAlertSeverity: null,
    idlePeriods: [],
    protected: false,
    locked: false,
    protection: null,
    outline,
    path: PATH,
    alerts: [],
    ...overrides,
  };
}

export function buildRunningTrip(overrides: Partial<TripDetail> = {}): TripDetail {
  const start = addSeconds(Date.now(), -DURATION_S).toISOString();
  return buildTrip({ id: 'trip-running', start, end: null, endAddress: null, ...overrides });
}

export function buildProtectedTrip(overrides: Partial<TripDetail> = {}): TripDetail {
  const protection = {
    protectedAt: getPastTimestamp(30),
    protectedByName: 'Maya Okafor',
    reason: 'Insurance claim',
  };
  return buildTrip({ protected: true, protection, ...overrides });
}

/** Latest first. */
export const mockTrips = createMockStore(() => [
  buildRunningTrip(),
  buildTrip(),
  buildProtectedTrip({ id: 'trip-2', start: getPastTimestamp(214) }),
]);
