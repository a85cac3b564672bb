import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/context/session';
import { getCurrentUser } from '@/services/endpoints/auth';
import type { CurrentUserRead } from '@/types/api';

/** Reloads the signed-in user into the session. Read the user itself with `useCurrentUser`. */
export function useCurrentUserQuery(refetchIntervalMs?: number): UseQueryResult<CurrentUserRead> {
  const { updateUser } = useSession();
  return useQuery({
    queryKey: ['currentUser'],
    async queryFn({ signal }) {
      const user = await getCurrentUser(signal);
      await updateUser(user);
      return user;
    },
    refetchInterval: refetchIntervalMs,
  });
}
