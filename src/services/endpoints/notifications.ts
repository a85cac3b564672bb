import { apiClient } from '@/services/api-client';
import type { CurrentUserRead, MissedAlerts, NotificationPreferencesUpdate } from '@/types/api';

export async function listMissedAlerts(raisedAfter: string | null): Promise<MissedAlerts> {
  const response = await apiClient.get<MissedAlerts>('/notifications/missed-alerts', {
    params: { raisedAfter },
  });
  return response.data;
}

export async function updateNotificationPreferences(
  preferences: NotificationPreferencesUpdate,
): Promise<CurrentUserRead> {
  const response = await apiClient.patch<CurrentUserRead>(
    '/notifications/preferences',
    preferences,
  );
  return response.data;
}
