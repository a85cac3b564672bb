import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';

import { SEVERITIES } from '@/constants/severity';
import { i18n } from '@/i18n';
import type { Severity } from '@/types/api';

import { createStoredValue } from '../stored-value';
import type { AlertNotification, NotificationService } from './notification-service';

export const MISSED_ALERT_TASK = 'check-missed-alerts';
/** The shortest interval that Android and iOS allow. */
const TASK_INTERVAL_MINUTES = 15;

const CHANNEL_SETTINGS: Record<Severity, Omit<Notifications.NotificationChannelInput, 'name'>> = {
  critical: {
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: [0, 400, 200, 400],
  },
  warning: { importance: Notifications.AndroidImportance.HIGH },
  info: { importance: Notifications.AndroidImportance.DEFAULT, sound: null },
};

// Android 13 reports "denied" before the first request too, so the status cannot replace this flag.
const storedHasRequestedPermission = createStoredValue<boolean>(
  'notification-permission-requested',
);

async function register(): Promise<void> {
  // Android shows the permission prompt only once a channel exists.
  for (const severity of SEVERITIES) {
    await Notifications.setNotificationChannelAsync(severity, {
      ...CHANNEL_SETTINGS[severity],
      name: i18n.t(`notifications.severities.${severity}.name`),
      description: i18n.t(`notifications.severities.${severity}.description`),
    });
  }
  await BackgroundTask.registerTaskAsync(MISSED_ALERT_TASK, {
    minimumInterval: TASK_INTERVAL_MINUTES,
  });
  if (!(await storedHasRequestedPermission.load())) {
    await Notifications.requestPermissionsAsync();
    await storedHasRequestedPermission.save(true);
  }
}

async function unregister(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.dismissAllNotificationsAsync();
  await BackgroundTask.unregisterTaskAsync(MISSED_ALERT_TASK);
}

async function hasPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function showAlert(notification: AlertNotification): Promise<void> {
  if (!(await hasPermission())) return;
  const { id, alertId, severity, title, body, isSilent } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: alertId ? { alertId } : { isSilent },
      sound: !isSilent && severity !== 'info',
      interruptionLevel: isSilent ? 'passive' : 'active',
    },
    // A trigger with only a channel delivers immediately on both platforms.
    trigger: { channelId: severity },
  });
}

function onReceive(listener: () => void): () => void {
  const subscription = Notifications.addNotificationReceivedListener(() => listener());
  return () => subscription.remove();
}

function onOpen(listener: (alertId: string | null) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    const alertId = notification.request.content.data?.alertId;
    listener(typeof alertId === 'string' ? alertId : null);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createExpoNotificationService(): NotificationService {
  // Without a handler, a notification is discarded while the app is in the foreground.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isInterrupting = !request.content.data?.isSilent;
      return {
        shouldShowBanner: isInterrupting,
        shouldPlaySound: isInterrupting,
        shouldShowList: true,
        shouldSetBadge: false,
      };
    },
  });
  return { register, unregister, hasPermission, showAlert, onReceive, onOpen };
}
