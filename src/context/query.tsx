import { PersistQueryClientProvider, type Persister } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { startConnectivityMonitor } from '@/services/connectivity';
import {
  buildPersistOptions,
  createCachePersister,
  createQueryClient,
} from '@/services/query-cache';

import { useServices } from './services';
import { useSession } from './session';

/**
 * Gives each user, role and app version its own query client and offline cache. A change of user or
 * role remounts `children`, so no screen, sheet or socket outlives the access it was opened with.
 */
export function QueryProvider({ children }: PropsWithChildren) {
  const { cacheStorage } = useServices();
  const { user } = useSession();
  const [persister] = useState(() => createCachePersister(cacheStorage));
  const scope = [user?.id, user?.role, Constants.expoConfig?.version].join(':');

  useEffect(() => startConnectivityMonitor(), []);

  useEffect(() => {
    if (user) return;
    void persister.removeClient();
    void Image.clearMemoryCache();
    void Image.clearDiskCache();
  }, [persister, user]);

  return (
    <ScopedQueryProvider key={scope} persister={persister} scope={scope}>
      {children}
    </ScopedQueryProvider>
  );
}

interface ScopedQueryProviderProps extends PropsWithChildren {
  persister: Persister;
  scope: string;
}

function ScopedQueryProvider({ persister, scope, children }: ScopedQueryProviderProps) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    // Deferred until the persister has unsubscribed, or it would store the emptied cache.
    return () => queueMicrotask(() => queryClient.clear());
  }, [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={buildPersistOptions(persister, scope)}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
