import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import {
  clearDeviceRejections,
  createDevice,
  getDevice,
  getGatewayAddress,
  listDevices,
  rotateIngestToken,
  updateDevice,
  type DeviceQuery,
} from '@/services/endpoints/devices';
import type { DeviceRead, DeviceWithToken } from '@/types/api';
import { createObservable } from '@/utils/observable';

import { buildAssetListQuery } from './asset-list-query';
import { useApiMutation } from './use-api-mutation';
import { useInvalidateResources } from './use-invalidate-resources';
import { useListedItem } from './use-listed-item';

// The socket announces neither a tracker's contact nor its rejected positions.
const PROFILE_POLL_INTERVAL_MS = 5000;

/** Held in memory only: route params appear in links, and the query cache is written to disk. */
const lastIssuedToken = createObservable<DeviceWithToken | null>(null);

export function buildDeviceListQuery(filter: DeviceQuery) {
  return buildAssetListQuery('devices', listDevices, filter);
}

/** `data` holds the devices of all loaded pages. */
export function useDevices(filter: DeviceQuery, { enabled = true } = {}) {
  return useInfiniteQuery({ ...buildDeviceListQuery(filter), enabled });
}

export function useDevice(deviceId: string | undefined, { isPolling = false } = {}) {
  return useQuery({
    queryKey: ['device', deviceId],
    queryFn: deviceId ? ({ signal }) => getDevice(deviceId, signal) : skipToken,
    ...useListedItem<DeviceRead>('devices', deviceId),
    refetchInterval: isPolling && PROFILE_POLL_INTERVAL_MS,
    meta: { resources: ['assets'] },
  });
}

export function useGatewayAddress() {
  return useQuery({
    queryKey: ['gatewayAddress'],
    queryFn: ({ signal }) => getGatewayAddress(signal),
  });
}

/** Returns the token that was just issued for `deviceId`, and discards it on unmount. */
export function useIssuedToken(deviceId: string): string | undefined {
  const issued = useSyncExternalStore(lastIssuedToken.subscribe, lastIssuedToken.get);

  useEffect(() => {
    return () => {
      if (lastIssuedToken.get()?.id === deviceId) lastIssuedToken.set(null);
    };
  }, [deviceId]);

  return issued?.id === deviceId ? issued.ingestToken : undefined;
}

export function useCreateDevice() {
  const invalidateAssets = useInvalidateResources('assets');
  return useApiMutation({
    mutationFn: createDevice,
    onSuccess: (device) => {
      lastIssuedToken.set(device);
      return invalidateAssets();
    },
  });
}

export function useUpdateDevice() {
  return useApiMutation({ mutationFn: updateDevice, onSuccess: useInvalidateResources('assets') });
}

export function useRotateIngestToken() {
  return useApiMutation({ mutationFn: rotateIngestToken, onSuccess: lastIssuedToken.set });
}

export function useClearDeviceRejections() {
  return useApiMutation({
    mutationFn: clearDeviceRejections,
    onSuccess: useInvalidateResources('assets'),
  });
}
