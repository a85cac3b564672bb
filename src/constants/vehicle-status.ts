import type { VehicleStatus } from '@/types/api';

import type { Tone } from './theme';

export const VEHICLE_STATUSES: readonly VehicleStatus[] = ['online', 'idle', 'parked', 'offline'];

export const VEHICLE_STATUS_TONES: Record<VehicleStatus, Tone> = {
  online: 'green',
  idle: 'amber',
  parked: 'blue',
  offline: 'grey',
};
