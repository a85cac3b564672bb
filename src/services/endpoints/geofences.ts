import { apiClient } from '@/services/api-client';
import type { GeofenceCreate, GeofenceRead, GeofenceUpdate, PageGeofenceRead } from '@/types/api';

const MAX_PAGE_SIZE = 500;

/** Returns the geofences of all pages. */
export async function listGeofences(signal: AbortSignal, cursor?: string): Promise<GeofenceRead[]> {
  const params = { cursor, limit: MAX_PAGE_SIZE };
  const response = await apiClient.get<PageGeofenceRead>('/geofences', { params, signal });
  const { items, nextCursor } = response.data;
  return nextCursor ? [...items, ...(await listGeofences(signal, nextCursor))] : items;
}

export async function createGeofence(request: GeofenceCreate): Promise<void> {
  await apiClient.post('/geofences', request);
}

export async function updateGeofence(geofenceId: string, request: GeofenceUpdate): Promise<void> {
  await apiClient.patch(`/geofences/${geofenceId}`, request);
}

export async function deleteGeofence(geofenceId: string): Promise<void> {
  await apiClient.delete(`/geofences/${geofenceId}`);
}
