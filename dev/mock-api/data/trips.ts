import type { TripRead } from '@/types/api';

const RUNNING_TRIP_DURATION_S = 840;

export function buildRunningTrip(overrides: Partial<TripRead> = {}): TripRead {
  const startPos = { lat: 43.6452, lon: -79.3531 };
  const endPos = { lat: 43.6487, lon: -79.3963 };
  return {
    id: 'trip-running',
    vehicleId: 'vehicle-1',
    vehicle: { id: 'vehicle-1', name: 'Van 07', plate: 'BKTR 482', photoUrl: null },
    operatorName: 'Dev Raman',
    start: new Date(Date.now() - RUNNING_TRIP_DURATION_S * 1000).toISOString(),
    end: null,
    startPos,
    endPos,
    startAddress: 'Cherry St, Port Lands',
    endAddress: null,
    distanceKm: 5.3,
    durationS: RUNNING_TRIP_DURATION_S,
    idleS: 60,
    maxSpeedKmh: 72,
    protected: false,
    outline: [startPos, { lat: 43.6385, lon: -79.392 }, endPos],
    ...overrides,
  };
}
