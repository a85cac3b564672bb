import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';

import { VEHICLE_STATUSES } from '@/constants/vehicle-status';
import type { LatestPosition } from '@/types/api';

/**
 * Sorts `matches` by status, moving vehicles first. The statuses are read from `fleet` only when
 * `resetKey` changes, so a vehicle that stops at a traffic light keeps its row.
 */
export function useStatusOrder(
  matches: LatestPosition[],
  fleet: LatestPosition[],
  resetKey: string,
): LatestPosition[] {
  const [order, setOrder] = useState(() => ({ resetKey, ranks: rankByStatus(fleet) }));
  if (order.resetKey !== resetKey) setOrder({ resetKey, ranks: rankByStatus(fleet) });

  return useMemo(
    () => sortBy(matches, ({ vehicleId }) => order.ranks.get(vehicleId) ?? VEHICLE_STATUSES.length),
    [matches, order],
  );
}

function rankByStatus(fleet: LatestPosition[]): Map<string, number> {
  return new Map(
    fleet.map(({ vehicleId, status }) => [vehicleId, VEHICLE_STATUSES.indexOf(status)]),
  );
}
