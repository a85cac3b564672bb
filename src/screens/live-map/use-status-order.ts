import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';

import { VEHICLE_STATUSES } from '@/constants/vehicle-status';
import { getCachedPositions } from '@/services/position-cache';

/**
 * Sorts `vehicleIds` by status, moving vehicles first. The statuses are read only when `resetKey`
 * changes, so a vehicle that stops at a traffic light keeps its row.
 */
export function useStatusOrder(vehicleIds: string[] | undefined, resetKey: string): string[] {
  const queryClient = useQueryClient();
  const [order, setOrder] = useState(() => ({ resetKey, ranks: getStatusRanks(queryClient) }));
  if (order.resetKey !== resetKey) setOrder({ resetKey, ranks: getStatusRanks(queryClient) });

  return useMemo(
    () => sortBy(vehicleIds, (vehicleId) => order.ranks.get(vehicleId) ?? VEHICLE_STATUSES.length),
    [vehicleIds, order],
  );
}

function getStatusRanks(queryClient: QueryClient): Map<string, number> {
  const positions = getCachedPositions(queryClient);
  return new Map(
    positions.map(({ vehicleId, status }) => [vehicleId, VEHICLE_STATUSES.indexOf(status)]),
  );
}
