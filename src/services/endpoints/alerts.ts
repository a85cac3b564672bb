import type { AlertSummary } from '@/types/api';

import { apiClient } from '../api-client';

export async function getAlertSummary(signal?: AbortSignal): Promise<AlertSummary> {
  const response = await apiClient.get<AlertSummary>('/alerts/summary', { signal });
  return response.data;
}
