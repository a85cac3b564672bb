import { useIsFocused } from '@react-navigation/native';
import { isAfter } from 'date-fns/isAfter';
import { useState } from 'react';

import type { LatestPosition, VehicleRead } from '@/types/api';

import { useSocketMessage } from './use-socket';

/**
 * Returns `vehicle` with the socket's position and status, when those are newer. It subscribes only
 * while the screen is focused, so the query that supplies `vehicle` must refetch on focus.
 */
export function useLiveVehicle<Vehicle extends VehicleRead>(vehicle: Vehicle): Vehicle {
  const [position, setPosition] = useState<LatestPosition>();

  useSocketMessage(
    'positions',
    ({ positions }) => {
      const update = positions.find(({ vehicleId }) => vehicleId === vehicle.id);
      if (update) setPosition(update);
    },
    { enabled: useIsFocused() },
  );

  if (position?.vehicleId !== vehicle.id) return vehicle;
  if (vehicle.position && !isAfter(position.updatedAt, vehicle.position.updatedAt)) return vehicle;
  return { ...vehicle, position, status: position.status };
}
