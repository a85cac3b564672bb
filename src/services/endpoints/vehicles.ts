import { apiClient } from '@/services/api-client';
import type { PickedPhoto } from '@/services/photo-picker';
import type {
  operations,
  PageVehicleRead,
  VehicleCreate,
  VehicleRead,
  VehicleUpdate,
} from '@/types/api';

const UPLOAD_TIMEOUT_MS = 60_000;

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

export async function createVehicle(request: VehicleCreate): Promise<VehicleRead> {
  const response = await apiClient.post<VehicleRead>('/vehicles', request);
  return response.data;
}

export async function updateVehicle({
  id,
  ...request
}: VehicleUpdate & { id: string }): Promise<VehicleRead> {
  const response = await apiClient.patch<VehicleRead>(`/vehicles/${id}`, request);
  return response.data;
}

export async function uploadVehiclePhoto(vehicleId: string, photo: PickedPhoto): Promise<void> {
  await apiClient.putForm(
    `/vehicles/${vehicleId}/photo`,
    { photo },
    { timeout: UPLOAD_TIMEOUT_MS },
  );
}

export async function deleteVehiclePhoto(vehicleId: string): Promise<void> {
  await apiClient.delete(`/vehicles/${vehicleId}/photo`);
}
