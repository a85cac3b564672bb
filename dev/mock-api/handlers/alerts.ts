import type { AlertRead, AlertSelection } from '@/types/api';

import { buildAlertDetail, mockAlerts } from '../data/alerts';
import { http } from '../http';
import { getMockRecord } from '../store';

interface MockAlertFilter extends Pick<AlertSelection, 'from' | 'to' | 'vehicleId'> {
  severity?: string[];
  raisedUntil?: string;
}

function parseFilter(request: Request): MockAlertFilter {
  const { searchParams } = new URL(request.url);
  return { ...Object.fromEntries(searchParams), severity: searchParams.getAll('severity') };
}

function filterAlerts({ from, to, vehicleId, severity, raisedUntil }: MockAlertFilter) {
  return mockAlerts.value.filter(
    (alert) =>
      (!from || alert.ts >= from) &&
      (!to || alert.ts < to) &&
      (!vehicleId || alert.vehicleId === vehicleId) &&
      (!severity?.length || severity.includes(alert.severity)) &&
      (!raisedUntil || alert.raisedAt <= raisedUntil),
  );
}

function isUnacknowledged(alert: AlertRead): boolean {
  return alert.acknowledgedAt === null;
}

function acknowledgeAlert(alert: AlertRead): void {
  alert.acknowledgedAt ??= new Date().toISOString();
}

export const alertHandlers = [
  http.get('/alerts', ({ request, query, response }) => {
    const alerts = filterAlerts(parseFilter(request));
    const raisedTimes = mockAlerts.value.map(({ raisedAt }) => raisedAt).sort();
    return response(200).json({
      items: query.get('unacknowledgedOnly') === 'true' ? alerts.filter(isUnacknowledged) : alerts,
      nextCursor: null,
      latestRaisedAt: raisedTimes.at(-1) ?? null,
    });
  }),

  http.get('/alerts/summary', ({ request, response }) => {
    const alerts = filterAlerts(parseFilter(request)).filter(isUnacknowledged);
    return response(200).json({ unacknowledgedCount: alerts.length });
  }),

  http.post('/alerts/acknowledge', async ({ request, response }) => {
    const alerts = filterAlerts(await request.json()).filter(isUnacknowledged);
    alerts.forEach(acknowledgeAlert);
    return response(200).json({ acknowledgedCount: alerts.length, hasMore: false });
  }),

  http.get('/alerts/{alert_id}', ({ params, response }) => {
    const alert = getMockRecord(mockAlerts.value, params.alert_id);
    return response(200).json(buildAlertDetail(alert));
  }),

  http.post('/alerts/{alert_id}/acknowledge', ({ params, response }) => {
    const alert = getMockRecord(mockAlerts.value, params.alert_id);
    acknowledgeAlert(alert);
    return response(200).json(buildAlertDetail(alert));
  }),
];
