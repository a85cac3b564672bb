import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

import { setApiBaseUrl, subscribeToUnauthorized } from '@/services/api-client';
import { logIn, logOut } from '@/services/endpoints/auth';
import {
  currentSession,
  endSession,
  expireSession,
  restoreSession,
  sessionExpiry,
  startSession,
  updateSessionUser,
} from '@/services/session-store';
import { authenticateWithSso } from '@/services/sso';
import type { CurrentUserRead, LoginRequest, Permission } from '@/types/api';

import { useServices } from './services';
import { useRequiredContext } from './use-required-context';

interface SessionContextValue {
  user: CurrentUserRead | null;
  token: string | null;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
  signIn: (credentials: LoginRequest) => Promise<void>;
  /** Resolves without a session if the user closes the provider's page. */
  signInWithSso: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  updateUser: (user: CurrentUserRead) => Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

/** Renders nothing until the stored session is loaded. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { apiBaseUrl, crashReporter } = useServices();
  const session = useSyncExternalStore(currentSession.subscribe, currentSession.get);
  const hasExpired = useSyncExternalStore(sessionExpiry.subscribe, sessionExpiry.get);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    setApiBaseUrl(apiBaseUrl);
    void restoreSession().then(() => setIsRestored(true));
    return subscribeToUnauthorized(expireSession);
  }, [apiBaseUrl]);

  useEffect(() => {
    crashReporter.setUser(session && { id: session.user.id, role: session.user.role });
  }, [crashReporter, session]);

  const value = useMemo<SessionContextValue>(
    () => ({
      user: session?.user ?? null,
      token: session?.token ?? null,
      hasExpired,
      signIn: async (credentials) => startSession(await logIn(credentials)),
      async signInWithSso(email) {
        const ssoSession = await authenticateWithSso(email);
        if (ssoSession) await startSession(ssoSession);
      },
      async signOut() {
        // Signing out must work offline, where the server's session is left to expire.
        logOut().catch(() => {});
        await endSession();
      },
      updateUser: updateSessionUser,
    }),
    [session, hasExpired],
  );

  return isRestored && <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useCurrentUser(): CurrentUserRead {
  const { user } = useSession();
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}

export function usePermission(permission: Permission): boolean {
  return useCurrentUser().permissions.includes(permission);
}
