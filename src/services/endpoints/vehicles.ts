import { apiClient } from '@/services/api-client';
import type { operations, PageVehicleRead, VehicleRead } from '@/types/api';

export type VehicleQuery = NonNullable<operations['list_vehicles']['parameters']['query']>;

export async function listVehicles(
  params: VehicleQuery,
  signal: AbortSignal,
): Promise<PageVehicleRead> {
  const response = await apiClient.get<PageVehicleRead>('/vehicles', { params, signal });
  return response.data;
}

export async function getVehicle(vehicleId: string, signal: AbortSignal): Promise<VehicleRead> {
  const response = await apiClient.get<VehicleRead>(`/vehicles/${vehicleId}`, { signal });
  return response.data;
}
