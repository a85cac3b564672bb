import { useState } from 'react';

/** Returns `RefreshControl` props that spin only for the user's pull, not for background refetches. */
export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void refetch?.().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
