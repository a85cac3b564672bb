import type { QueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';

import { invalidateResources, type Resource } from '../query-cache';
import type { SocketClient } from './socket-client';

const MIN_REFETCH_INTERVAL_MS = 1000;

/** Refetches the queries that socket messages make stale. Returns the stop function. */
export function startResync(client: SocketClient, queryClient: QueryClient): () => void {
  const staleResources = new Set<Resource>();
  let isRefetching = false;

  // One refetch at a time: in a burst of alerts, each new one would cancel the last.
  const refetchStaleResources = throttle(async () => {
    if (isRefetching) return;
    const resources = [...staleResources];
    staleResources.clear();
    isRefetching = true;
    await invalidateResources(queryClient, resources);
    isRefetching = false;
    if (staleResources.size > 0) void refetchStaleResources();
  }, MIN_REFETCH_INTERVAL_MS);

  function markStale(resource: Resource): void {
    staleResources.add(resource);
    void refetchStaleResources();
  }

  const unsubscribe = client.subscribe((message) => {
    // Anything may have changed while the socket was down, including the user's permissions.
    if (message.type === 'ready') void queryClient.invalidateQueries();
    if (message.type === 'alerts') markStale('alerts');
    if (message.type === 'changed') markStale(message.resource);
  });

  return () => {
    unsubscribe();
    refetchStaleResources.cancel();
  };
}
