import type { Dashboard } from '@/types/api';

import { apiClient } from '../api-client';

export async function getDashboard(signal: AbortSignal): Promise<Dashboard> {
  const response = await apiClient.get<Dashboard>('/dashboard', { signal });
  return response.data;
}
