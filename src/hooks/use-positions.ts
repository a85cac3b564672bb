import { useIsFocused } from '@react-navigation/native';
import { focusManager, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getVehicleSnapshot } from '@/services/endpoints/positions';
import { createPositionBuffer, latestPositionsQuery } from '@/services/position-cache';
import type { LatestPosition } from '@/types/api';
import { hasErrorCode } from '@/utils/api-error';

import { useSocketMessage } from './use-socket';

const REFRESH_INTERVAL_MS = 10_000;

/**
 * Keeps every permitted vehicle's position current while the screen is focused. `data` is their
 * count, so a vehicle that moves renders only the callers of `usePositionSelector`.
 */
export function useLiveFleet() {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = useQuery({
    ...latestPositionsQuery,
    enabled: isFocused,
    select: (positions) => positions.length,
    // Omits `dataUpdatedAt`, which each socket update changes.
    notifyOnChangeProps: ['data', 'error', 'isFetchedAfterMount'],
  });
  const buffer = useMemo(() => createPositionBuffer(queryClient), [queryClient]);
  const { refetch } = query;

  useSocketMessage('positions', ({ positions }) => buffer.addPositions(positions), {
    enabled: isFocused,
  });
  useEffect(() => buffer.cancelFlush, [buffer]);

  // `refetchInterval` restarts at each cache write, so socket updates would postpone it forever.
  useEffect(() => {
    if (!isFocused) return undefined;
    const timer = setInterval(() => {
      if (focusManager.isFocused()) void refetch({ cancelRefetch: false });
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused, refetch]);

  return query;
}

/** Renders only when the result of `select` changes. Undefined until `useLiveFleet` has loaded. */
export function usePositionSelector<Selected>(
  select: (positions: LatestPosition[]) => Selected,
): Selected | undefined {
  return useQuery({ ...latestPositionsQuery, enabled: false, select }).data;
}

export function useVehiclePosition(vehicleId: string | undefined): LatestPosition | undefined {
  return usePositionSelector((positions) =>
    positions.find((position) => position.vehicleId === vehicleId),
  );
}

export function useVehicleSnapshot(vehicleId: string | undefined) {
  return useQuery({
    queryKey: ['vehicleSnapshot', vehicleId],
    queryFn: vehicleId ? ({ signal }) => getVehicleSnapshot(vehicleId, signal) : skipToken,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => !hasErrorCode(state.error, 'not_found') && REFRESH_INTERVAL_MS,
    meta: { resources: ['assets', 'commands'] },
  });
}
