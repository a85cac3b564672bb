import { apiClient } from '@/services/api-client';
import type {
  AcknowledgementResult,
  AlertDetail,
  AlertPage,
  AlertSelection,
  AlertSummary,
  operations,
} from '@/types/api';

type AlertQuery = operations['list_alerts']['parameters']['query'];

export async function listAlerts(params: AlertQuery, signal?: AbortSignal): Promise<AlertPage> {
  const response = await apiClient.get<AlertPage>('/alerts', { params, signal });
  return response.data;
}

export async function getAlertSummary(
  signal: AbortSignal,
  params?: AlertSelection,
): Promise<AlertSummary> {
  const response = await apiClient.get<AlertSummary>('/alerts/summary', { params, signal });
  return response.data;
}

export async function getAlert(alertId: string, signal: AbortSignal): Promise<AlertDetail> {
  const response = await apiClient.get<AlertDetail>(`/alerts/${alertId}`, { signal });
  return response.data;
}

export async function acknowledgeAlert(alertId: string): Promise<AlertDetail> {
  const response = await apiClient.post<AlertDetail>(`/alerts/${alertId}/acknowledge`);
  return response.data;
}

/** The server acknowledges one batch per request. Resolves to the total count. */
export async function acknowledgeAlerts(selection: AlertSelection): Promise<number> {
  const response = await apiClient.post<AcknowledgementResult>('/alerts/acknowledge', selection);
  const { acknowledgedCount, hasMore } = response.data;
  return acknowledgedCount + (hasMore ? await acknowledgeAlerts(selection) : 0);
}
