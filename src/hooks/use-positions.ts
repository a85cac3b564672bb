import { useIsFocused } from '@react-navigation/native';
import { focusManager, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getVehicleSnapshot } from '@/services/endpoints/positions';
import { createPositionBuffer, latestPositionsQuery } from '@/services/position-cache';

import { useSocketMessage } from './use-socket';

const REFRESH_INTERVAL_MS = 10_000;

/** Returns every permitted vehicle's position, kept current while the screen is focused. */
export function useLatestPositions() {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = useQuery({ ...latestPositionsQuery, enabled: isFocused });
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

export function useVehicleSnapshot(vehicleId: string | undefined) {
  return useQuery({
    queryKey: ['vehicleSnapshot', vehicleId],
    queryFn: vehicleId ? ({ signal }) => getVehicleSnapshot(vehicleId, signal) : skipToken,
    enabled: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: { resources: ['assets', 'commands'] },
  });
}
