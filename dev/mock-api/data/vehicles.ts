import type { LatestPosition, VehicleRead } from '@/types/api';

import { createMockStore } from '../store';

export function buildLatestPosition(overrides: Partial<LatestPosition> = {}): LatestPosition {
  const now = new Date().toISOString();
  return {
    vehicleId: 'vehicle-1',
    name: 'Van 07',
    plate: 'BKTR 482',
    photoUrl: null,
    operatorName: 'Dev Raman',
    status: 'online',
    statusSince: now,
    updatedAt: now,
    ts: now,
    lat: 43.6487,
    lon: -79.3963,
    speedKmh: 42,
    heading: 343,
    satellites: 11,
    ignition: true,
    address: 'Spadina Ave, Downtown',
    geofenceName: null,
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<VehicleRead> = {}): VehicleRead {
  return {
    id: 'vehicle-1',
    name: 'Van 07',
    plate: 'BKTR 482',
    photoUrl: null,
    archived: false,
    status: 'online',
    engineLocked: false,
    deviceId: 'device-1',
    device: {
      id: 'device-1',
      imei: '350000000000071',
      model: 'Teltonika FMB920',
      protocol: 'teltonika',
      supportedCommands: ['engine_lock', 'engine_unlock', 'status_request'],
      lastSeenAt: new Date().toISOString(),
    },
    operatorId: 'operator-1',
    operator: { id: 'operator-1', name: 'Dev Raman', phone: '+14165550107' },
    custodianId: null,
    custodian: null,
    position: buildLatestPosition(),
    ...overrides,
  };
}

function buildIdleTruck(): VehicleRead {
  const { device } = buildVehicle();
  const identity = { name: 'Truck 12', plate: 'AX 41207', status: 'idle' } as const;
  return buildVehicle({
    ...identity,
    id: 'vehicle-2',
    deviceId: 'device-2',
    device: device && { ...device, id: 'device-2', imei: '350000000000121' },
    operatorId: 'operator-2',
    operator: { id: 'operator-2', name: 'Lena Kovac', phone: '+14165550112' },
    position: buildLatestPosition({
      ...identity,
      vehicleId: 'vehicle-2',
      operatorName: 'Lena Kovac',
      lat: 43.6452,
      lon: -79.3531,
      speedKmh: 0,
      address: 'Cherry St, Port Lands',
    }),
  });
}

export function buildUntrackedVehicle(
  identity: Pick<VehicleRead, 'id' | 'name' | 'plate'>,
): VehicleRead {
  return buildVehicle({
    ...identity,
    status: 'offline',
    deviceId: null,
    device: null,
    operatorId: null,
    operator: null,
    position: null,
  });
}

export const mockVehicles = createMockStore(() => [
  buildVehicle(),
  buildIdleTruck(),
  buildUntrackedVehicle({ id: 'vehicle-3', name: 'Pickup 03', plate: 'CPLM 930' }),
]);
