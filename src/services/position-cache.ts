import { queryOptions, type QueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';

import type { LatestPosition } from '@/types/api';
import {
  applyPositionUpdates,
  mergeFetchedPositions,
  selectNewerPosition,
} from '@/utils/positions';

import { listLatestPositions } from './endpoints/positions';

const FLUSH_INTERVAL_MS = 1000;

/**
 * Keeps a selected list of ids while it is unchanged. Positions keep their identity by vehicle id,
 * so the default deep comparison by index would only cost time.
 */
function shareEqualArray(previous: unknown, next: unknown): unknown {
  const isEqual =
    Array.isArray(previous) &&
    Array.isArray(next) &&
    previous.length === next.length &&
    previous.every((item, index) => item === next[index]);
  return isEqual ? previous : next;
}

export const latestPositionsQuery = queryOptions({
  queryKey: ['latestPositions'],
  queryFn: async ({ client, queryKey, signal }): Promise<LatestPosition[]> => {
    const fetched = await listLatestPositions(signal);
    return mergeFetchedPositions(client.getQueryData<LatestPosition[]>(queryKey) ?? [], fetched);
  },
  structuralSharing: shareEqualArray,
  staleTime: 0,
  meta: { resources: ['assets'] },
});

/** Reads the positions without subscribing to them. */
export function getCachedPositions(queryClient: QueryClient): LatestPosition[] {
  return queryClient.getQueryData(latestPositionsQuery.queryKey) ?? [];
}

interface PositionBuffer {
  addPositions: (positions: LatestPosition[]) => void;
  cancelFlush: () => void;
}

/** Collects socket updates and writes them to the cache at most once per `FLUSH_INTERVAL_MS`. */
export function createPositionBuffer(queryClient: QueryClient): PositionBuffer {
  const updates = new Map<string, LatestPosition>();

  const flushUpdates = throttle(() => {
    queryClient.setQueryData(
      latestPositionsQuery.queryKey,
      (positions) => positions && applyPositionUpdates(positions, updates),
    );
    updates.clear();
  }, FLUSH_INTERVAL_MS);

  return {
    addPositions(positions) {
      for (const position of positions) {
        const { vehicleId } = position;
        updates.set(vehicleId, selectNewerPosition(updates.get(vehicleId), position));
      }
      flushUpdates();
    },
    cancelFlush: flushUpdates.cancel,
  };
}
