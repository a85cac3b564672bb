import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { useCurrentUser, useSession } from '@/context/session';
import { updateNotificationPreferences } from '@/services/endpoints/notifications';
import type { CurrentUserRead } from '@/types/api';

type Preferences = Pick<CurrentUserRead, 'notifySeverities' | 'emailCriticalAlerts'>;

/** `preferences` shows a change immediately, and reverts it if the server refuses. */
export function useNotificationPreferences(onError: (error: Error) => void) {
  const user = useCurrentUser();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (changes: Partial<Preferences>) => updateNotificationPreferences(changes),
    // Mutations of one scope run in order.
    scope: { id: 'notificationPreferences' },
    onSuccess: useSession().updateUser,
    onError,
  });
  const pendingChanges = isPending ? variables : {};
  const preferences: Preferences = { ...user, ...pendingChanges };

  return {
    preferences,
    updatePreferences: (changes: Partial<Preferences>) => mutate({ ...pendingChanges, ...changes }),
  };
}

export function useIsNotificationPermissionDenied(): boolean {
  const { notifications } = useServices();
  const { data: hasPermission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
    // Always stale, so that it is read again on return from the system settings.
    staleTime: 0,
    meta: { persist: false },
  });
  return hasPermission === false;
}
