import type { DeviceRead } from '@/types/api';

import { createMockStore } from '../store';
import { mockVehicles } from './vehicles';

export function buildDevice(overrides: Partial<DeviceRead> = {}): DeviceRead {
  return {
    id: 'device-1',
    imei: '350000000000071',
    model: 'Teltonika FMB920',
    protocol: 'teltonika',
    speedUnit: 'knots',
    supportedCommands: ['engine_lock', 'engine_unlock', 'status_request'],
    archived: false,
    online: true,
    lastSeenAt: new Date().toISOString(),
    vehicleId: null,
    vehicle: null,
    rejectionCounts: {},
    lastRejectedAt: null,
    ...overrides,
  };
}

/** Assignments are stored on `mockVehicles` only. */
export function addAssignedVehicle(device: DeviceRead): DeviceRead {
  const vehicle = mockVehicles.value.find(({ deviceId }) => deviceId === device.id) ?? null;
  return { ...device, vehicle, vehicleId: vehicle?.id ?? null };
}

export function assignMockDevice(vehicleId: string, deviceId: string | null): void {
  const device = mockDevices.value.find(({ id }) => id === deviceId) ?? null;
  for (const vehicle of mockVehicles.value) {
    if (vehicle.id === vehicleId) Object.assign(vehicle, { deviceId, device });
    else if (vehicle.deviceId === deviceId)
      Object.assign(vehicle, { deviceId: null, device: null });
  }
}

export const mockDevices = createMockStore(() => [
  buildDevice(),
  buildDevice({ id: 'device-2', imei: '350000000000121' }),
  buildDevice({
    id: 'device-3',
    imei: '350000000000251',
    model: 'Concox GT06N',
    protocol: 'gt06',
    online: false,
    lastSeenAt: null,
  }),
]);
