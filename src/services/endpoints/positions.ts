import { apiClient } from '@/services/api-client';
import type { LatestPosition, PageLatestPosition, VehicleSnapshot } from '@/types/api';

export async function listLatestPositions(signal: AbortSignal): Promise<LatestPosition[]> {
  const response = await apiClient.get<PageLatestPosition>('/positions/latest', { signal });
  return response.data.items;
}

export async function getVehicleSnapshot(
  vehicleId: string,
  signal: AbortSignal,
): Promise<VehicleSnapshot> {
  const path = `/vehicles/${vehicleId}/snapshot`;
  const response = await apiClient.get<VehicleSnapshot>(path, { signal });
  return response.data;
}
