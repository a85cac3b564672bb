import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { apiReachability } from '@/services/connectivity';

/** True when the phone has no network or the last request could not reach the server. */
export function useIsOffline(): boolean {
  const hasNetwork = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isApiReachable = useSyncExternalStore(apiReachability.subscribe, apiReachability.get);
  return !hasNetwork || !isApiReachable;
}
