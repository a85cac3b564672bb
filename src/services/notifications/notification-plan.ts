import { millisecondsInMinute } from 'date-fns/constants';
import orderBy from 'lodash/orderBy';

import { SEVERITIES } from '@/constants/severity';
import { i18n } from '@/i18n';
import type { AlertRead, Severity } from '@/types/api';
import { formatAlertCount, formatAlertLocation, formatAlertTitle } from '@/utils/alert-text';
import type { Formatters } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import type { AlertNotification } from './notification-service';

/** In a burst, the alerts of a severity beyond this count are merged into one summary. */
const MAX_SEPARATE_NOTIFICATION_COUNT = 3;
const BURST_DURATION_MS = millisecondsInMinute;
/** The server stops listing the missed alerts of a severity just above this. */
const MAX_EXACT_SUMMARY_COUNT = 49;

interface Burst {
  startTimeMs: number;
  alertCount: number;
}

export interface NotificationHistory {
  /** `raisedAt` of each recently notified alert, by alert id. */
  raisedTimes: Record<string, string>;
  bursts: Partial<Record<Severity, Burst>>;
}

/** An upgrade to critical advances `raisedAt`, so that alert is new again. */
function isNewAlert({ id, raisedAt }: AlertRead, { raisedTimes }: NotificationHistory): boolean {
  return !(id in raisedTimes) || Date.parse(raisedAt) > Date.parse(raisedTimes[id]);
}

function getCurrentBurst(lastBurst: Burst | undefined): Burst {
  const nowMs = Date.now();
  const isRunning = lastBurst && Math.abs(nowMs - lastBurst.startTimeMs) < BURST_DURATION_MS;
  return isRunning ? lastBurst : { startTimeMs: nowMs, alertCount: 0 };
}

export function buildAlertNotification(
  alert: AlertRead,
  formatters: Formatters,
): AlertNotification {
  return {
    id: alert.id,
    alertId: alert.id,
    severity: alert.severity,
    title: i18n.t('notifications.alertTitle', {
      vehicleName: alert.vehicle.name,
      title: formatAlertTitle(alert, formatters),
    }),
    body: joinDetails(
      i18n.t(`labels.severity.${alert.severity}`),
      formatters.formatRecentTime(alert.ts),
      formatAlertLocation(alert),
    ),
    isSilent: false,
  };
}

/** `alerts` have one severity and are sorted oldest first. */
function buildBurstNotifications(
  alerts: AlertRead[],
  previousCount: number,
  formatters: Formatters,
): AlertNotification[] {
  const alertCount = previousCount + alerts.length;
  if (alertCount <= MAX_SEPARATE_NOTIFICATION_COUNT) {
    return alerts.map((alert) => buildAlertNotification(alert, formatters));
  }
  const { severity, title } = buildAlertNotification(alerts[alerts.length - 1], formatters);
  const countLabel = formatAlertCount(alertCount, MAX_EXACT_SUMMARY_COUNT);
  return [
    {
      id: `summary-${severity}`,
      alertId: null,
      severity,
      title: i18n.t(`notifications.summary.${severity}`, { countLabel }),
      body: i18n.t('notifications.summary.body', { title }),
      isSilent: previousCount > MAX_SEPARATE_NOTIFICATION_COUNT,
    },
  ];
}

/** Returns the notifications that `alerts` cause, and the history once they are shown. */
export function planNotifications(
  alerts: AlertRead[],
  history: NotificationHistory,
  formatters: Formatters,
): { notifications: AlertNotification[]; history: NotificationHistory } {
  const newAlerts = orderBy(
    alerts.filter((alert) => isNewAlert(alert, history)),
    ({ ts }) => Date.parse(ts),
  );
  const notifications: AlertNotification[] = [];
  const bursts = { ...history.bursts };

  for (const severity of SEVERITIES) {
    const severityAlerts = newAlerts.filter((alert) => alert.severity === severity);
    if (severityAlerts.length === 0) continue;
    const burst = getCurrentBurst(bursts[severity]);
    // The most severe is shown last, which leaves it on top.
    notifications.unshift(...buildBurstNotifications(severityAlerts, burst.alertCount, formatters));
    bursts[severity] = { ...burst, alertCount: burst.alertCount + severityAlerts.length };
  }

  const newRaisedTimes = Object.fromEntries(newAlerts.map(({ id, raisedAt }) => [id, raisedAt]));
  return {
    notifications,
    history: { bursts, raisedTimes: { ...history.raisedTimes, ...newRaisedTimes } },
  };
}
