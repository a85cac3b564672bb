import { apiClient } from '@/services/api-client';
import type { Dashboard } from '@/types/api';

export async function getDashboard(signal: AbortSignal): Promise<Dashboard> {
  const response = await apiClient.get<Dashboard>('/dashboard', { signal });
  return response.data;
}
