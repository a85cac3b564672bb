import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { storedDeviceSettings } from '@/context/device-settings';
import type { AppServices } from '@/context/services';
import { setApiBaseUrl } from '@/services/api-client';
import { checkMissedAlerts, stopNotifications } from '@/services/notifications/alert-notifier';
import { MISSED_ALERT_TASK } from '@/services/notifications/expo-notification-service';
import { currentSession, restoreSession } from '@/services/session-store';
import { ApiError } from '@/utils/api-error';
import { createFormatters } from '@/utils/formatters';

async function runCheck({ apiBaseUrl, notifications }: AppServices): Promise<void> {
  setApiBaseUrl(apiBaseUrl);
  if (!currentSession.get()) await restoreSession();
  const user = currentSession.get()?.user;
  if (!user) return stopNotifications(notifications);

  const deviceSettings = await storedDeviceSettings.load();
  const distanceUnit = deviceSettings?.distanceUnit ?? user.workspace.distanceUnit;
  const formatters = createFormatters(distanceUnit, user.workspace.timezone);
  await checkMissedAlerts({ userId: user.id, service: notifications, formatters });
}

/** Call at module scope: the system runs the task without mounting any component. */
export function defineMissedAlertTask(services: AppServices): void {
  defineTask(MISSED_ALERT_TASK, async () => {
    try {
      await runCheck(services);
      return BackgroundTaskResult.Success;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'unauthorized') await stopNotifications(services.notifications);
      return BackgroundTaskResult.Failed;
    }
  });
}
