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

export const latestPositionsQuery = queryOptions({
  queryKey: ['latestPositions'],
  queryFn: async ({ client, queryKey, signal }): Promise<LatestPosition[]> => {
    const fetched = await listLatestPositions(signal);
    return mergeFetchedPositions(client.getQueryData<LatestPosition[]>(queryKey) ?? [], fetched);
  },
  // The merge keeps identities by vehicle id. The default would compare all items again by index.
  structuralSharing: false,
  staleTime: 0,
  meta: { resources: ['assets'] },
});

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
