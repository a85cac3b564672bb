import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/services';
import { useCurrentUser, usePermission, useSession } from '@/context/session';
import { useSocketClient } from '@/context/socket';
import {
  checkMissedAlerts,
  notifyOfAlerts,
  stopNotifications,
} from '@/services/notifications/alert-notifier';

import { useFormatters } from './use-formatters';
import { useInvalidateResources } from './use-invalidate-resources';
import { useOpenScreen } from './use-open-screen';
import { useSocketMessage } from './use-socket';

const CHECK_INTERVAL_MS = 60_000;

/** Keeps the phone registered exactly while a user who receives alerts is signed in. */
export function useNotificationRegistration(): void {
  const { notifications, crashReporter } = useServices();
  const canMonitorAlerts = useSession().user?.permissions.includes('monitor_alerts');

  useEffect(() => {
    const update = canMonitorAlerts ? notifications.register() : stopNotifications(notifications);
    update.catch(crashReporter.reportError);
  }, [canMonitorAlerts, notifications, crashReporter]);
}

/** Notifies the signed-in user of new alerts, and opens the alert of a tapped notification. */
export function useAlertNotifications(): void {
  const { notifications, crashReporter } = useServices();
  const socketClient = useSocketClient();
  const openScreen = useOpenScreen();
  const invalidateAlerts = useInvalidateResources('alerts');
  const context = {
    userId: useCurrentUser().id,
    service: notifications,
    formatters: useFormatters(),
  };

  useSocketMessage('alerts', ({ alerts }) => {
    notifyOfAlerts(context, alerts).catch(crashReporter.reportError);
  });

  // As a query, the check also runs whenever the socket reconnects.
  useQuery({
    queryKey: ['missedAlerts'],
    queryFn: () => checkMissedAlerts(context).then(() => null),
    enabled: usePermission('monitor_alerts'),
    refetchInterval: CHECK_INTERVAL_MS,
    notifyOnChangeProps: [],
    meta: { persist: false },
  });

  const handleReceive = useEffectEvent(() => {
    // A connected socket has already caused this refetch.
    if (socketClient.status.get() !== 'connected') void invalidateAlerts();
  });
  useEffect(() => notifications.onReceive(() => handleReceive()), [notifications]);

  const handleOpen = useEffectEvent((alertId: string | null) => {
    if (alertId) openScreen('AlertDetail', { alertId });
    else openScreen('Alerts');
  });
  useEffect(() => notifications.onOpen((alertId) => handleOpen(alertId)), [notifications]);
}
