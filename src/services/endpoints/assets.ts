import { apiClient } from '@/services/api-client';
import type { AssetSummary } from '@/types/api';

export async function getAssetSummary(signal: AbortSignal): Promise<AssetSummary> {
  const response = await apiClient.get<AssetSummary>('/assets/summary', { signal });
  return response.data;
}
