import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, type PropsWithChildren } from 'react';

import { expireSession } from '@/services/session-store';
import { startSocketLifecycle } from '@/services/socket/lifecycle';
import { startResync } from '@/services/socket/resync';
import { createSocketClient, type SocketClient } from '@/services/socket/socket-client';

import { useServices } from './services';
import { useSession } from './session';
import { useRequiredContext } from './use-required-context';

const SocketContext = createContext<SocketClient | null>(null);

/** Keeps one socket open for the signed-in user. */
export function SocketProvider({ children }: PropsWithChildren) {
  const { apiBaseUrl } = useServices();
  const { token } = useSession();
  const queryClient = useQueryClient();

  const client = useMemo(
    () => (token ? createSocketClient({ apiBaseUrl, token, onSessionEnded: expireSession }) : null),
    [apiBaseUrl, token],
  );

  useEffect(() => {
    if (!client) return;
    const stopResync = startResync(client, queryClient);
    const stopLifecycle = startSocketLifecycle(client);
    return () => {
      stopLifecycle();
      stopResync();
    };
  }, [client, queryClient]);

  return <SocketContext value={client}>{children}</SocketContext>;
}

export function useSocketClient(): SocketClient {
  return useRequiredContext(SocketContext, 'a signed-in SocketProvider');
}
