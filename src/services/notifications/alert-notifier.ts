import pickBy from 'lodash/pickBy';

import type { AlertRead } from '@/types/api';
import type { Formatters } from '@/utils/formatters';

import { listMissedAlerts } from '../endpoints/notifications';
import { currentSession } from '../session-store';
import { createStoredValue } from '../stored-value';
import { planNotifications, type NotificationHistory } from './notification-plan';
import type { NotificationService } from './notification-service';

export interface NotifierContext {
  userId: string;
  service: NotificationService;
  formatters: Formatters;
}

interface NotifierState extends NotificationHistory {
  /** The server's cursor for missed alerts. Null before the session's first check. */
  raisedAfter: string | null;
}

const storedState = createStoredValue<NotifierState>('notifier-state');

let lastOperation: Promise<unknown> = Promise.resolve();

/** The socket and a check can deliver the same alert concurrently, so state access is serialized. */
function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

async function loadState(): Promise<NotifierState> {
  return (await storedState.load()) ?? { raisedAfter: null, raisedTimes: {}, bursts: {} };
}

/** Shows and stores nothing if the user has signed out since `alerts` were received. */
async function showNewAlerts(
  { userId, service, formatters }: NotifierContext,
  alerts: AlertRead[],
  state: NotifierState,
): Promise<void> {
  const user = currentSession.get()?.user;
  if (user?.id !== userId) return;
  const enabledAlerts = alerts.filter(({ severity }) => user.notifySeverities.includes(severity));
  const { notifications, history } = planNotifications(enabledAlerts, state, formatters);
  for (const notification of notifications) {
    await service.showAlert(notification);
  }

  // No later check returns an alert from before the cursor.
  const { raisedAfter } = state;
  const raisedTimes = pickBy(
    history.raisedTimes,
    (raisedAt) => raisedAfter === null || Date.parse(raisedAt) >= Date.parse(raisedAfter),
  );
  await storedState.save({ ...history, raisedTimes, raisedAfter });
}

export function notifyOfAlerts(context: NotifierContext, alerts: AlertRead[]): Promise<void> {
  return runExclusively(async () => showNewAlerts(context, alerts, await loadState()));
}

/** Notifies of the alerts that were raised since the last check and that no socket delivered. */
export async function checkMissedAlerts(context: NotifierContext): Promise<void> {
  const { raisedAfter } = await runExclusively(loadState);
  const { items, nextRaisedAfter } = await listMissedAlerts(raisedAfter);
  await runExclusively(async () => {
    const state = await loadState();
    // Otherwise a concurrent check has already handled this range.
    if (state.raisedAfter === raisedAfter) {
      await showNewAlerts(context, items, { ...state, raisedAfter: nextRaisedAfter });
    }
  });
}

export function stopNotifications(service: NotificationService): Promise<void> {
  return runExclusively(async () => {
    await storedState.remove();
    await service.unregister();
  });
}
