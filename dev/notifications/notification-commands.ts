import { DevSettings, Platform } from 'react-native';

import { listAlerts } from '@/services/endpoints/alerts';
import { buildAlertNotification } from '@/services/notifications/notification-plan';
import { currentSession } from '@/services/session-store';
import { createFormatters } from '@/utils/formatters';

import type { FakeNotificationService } from './fake-notification-service';

/** Adds the commands to a phone's developer menu, or to the browser's console. */
export function installNotificationCommands(service: FakeNotificationService): void {
  async function emitAlert(): Promise<void> {
    const workspace = currentSession.get()?.user.workspace;
    if (!workspace) throw new Error('emitAlert requires a signed-in user');
    const [alert] = (await listAlerts({ limit: 1 })).items;
    if (!alert) throw new Error('emitAlert requires at least one alert in the workspace');
    const formatters = createFormatters(workspace.distanceUnit, workspace.timezone);
    await service.showAlert(buildAlertNotification(alert, formatters));
  }

  function toggleNotificationPermission(): void {
    service.permission.set(!service.permission.get());
  }

  if (Platform.OS === 'web') {
    Object.assign(globalThis, { emitAlert, toggleNotificationPermission });
  } else {
    DevSettings.addMenuItem('Emit an alert notification', emitAlert);
    DevSettings.addMenuItem('Toggle notification permission', toggleNotificationPermission);
  }
}
