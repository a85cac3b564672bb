import { apiClient } from '@/services/api-client';
import type {
  DeviceCreate,
  DeviceRead,
  DeviceUpdate,
  DeviceWithToken,
  GatewayAddress,
  operations,
  PageDeviceRead,
} from '@/types/api';

export type DeviceQuery = NonNullable<operations['list_devices']['parameters']['query']>;

export async function listDevices(
  params: DeviceQuery,
  signal: AbortSignal,
): Promise<PageDeviceRead> {
  const response = await apiClient.get<PageDeviceRead>('/devices', { params, signal });
  return response.data;
}

export async function getDevice(deviceId: string, signal: AbortSignal): Promise<DeviceRead> {
  const response = await apiClient.get<DeviceRead>(`/devices/${deviceId}`, { signal });
  return response.data;
}

export async function getGatewayAddress(signal: AbortSignal): Promise<GatewayAddress> {
  const response = await apiClient.get<GatewayAddress>('/devices/gateway', { signal });
  return response.data;
}

export async function createDevice(request: DeviceCreate): Promise<DeviceWithToken> {
  const response = await apiClient.post<DeviceWithToken>('/devices', request);
  return response.data;
}

export async function updateDevice({
  id,
  ...request
}: DeviceUpdate & { id: string }): Promise<DeviceRead> {
  const response = await apiClient.patch<DeviceRead>(`/devices/${id}`, request);
  return response.data;
}

export async function rotateIngestToken(deviceId: string): Promise<DeviceWithToken> {
  const response = await apiClient.post<DeviceWithToken>(`/devices/${deviceId}/token`);
  return response.data;
}

export async function clearDeviceRejections(deviceId: string): Promise<void> {
  await apiClient.delete(`/devices/${deviceId}/rejections`);
}

export function buildJsonIngestUrl(): string {
  return apiClient.getUri({ url: '/ingest/positions' });
}

export function buildOsmAndIngestUrl(token: string): string {
  return apiClient.getUri({ url: `/ingest/osmand/${token}` });
}
