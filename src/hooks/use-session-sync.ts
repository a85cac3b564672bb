import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiReachability } from '@/services/connectivity';

import { useCurrentUserQuery } from './use-current-user-query';
import { useIsOffline } from './use-is-offline';

const OFFLINE_POLL_INTERVAL_MS = 5000;

/**
 * Keeps the session's user current. Offline, the same request polls the server, and the first
 * response retries the failed queries, so that a screen without polling of its own recovers too.
 */
export function useSessionSync(): void {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  useCurrentUserQuery(isOffline ? OFFLINE_POLL_INTERVAL_MS : undefined);

  useEffect(
    () =>
      apiReachability.subscribe(() => {
        if (!apiReachability.get()) return;
        void queryClient.invalidateQueries(
          { predicate: ({ state }) => state.status === 'error' },
          { cancelRefetch: false },
        );
      }),
    [queryClient],
  );
}
