import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  createVehicle,
  deleteVehiclePhoto,
  getVehicle,
  listVehicles,
  updateVehicle,
  uploadVehiclePhoto,
  type VehicleQuery,
} from '@/services/endpoints/vehicles';
import type { PickedPhoto } from '@/services/photo-picker';
import type { VehicleRead } from '@/types/api';

import { buildAssetListQuery } from './asset-list-query';
import { useApiMutation } from './use-api-mutation';
import { useInvalidateResources } from './use-invalidate-resources';
import { useListedItem } from './use-listed-item';

export function buildVehicleListQuery(filter: VehicleQuery) {
  return buildAssetListQuery('vehicles', listVehicles, filter);
}

/** `data` holds the vehicles of all loaded pages. */
export function useVehicles(filter: VehicleQuery, { enabled = true } = {}) {
  return useInfiniteQuery({ ...buildVehicleListQuery(filter), enabled });
}

export function useVehicle(vehicleId: string | undefined, { enabled = true } = {}) {
  return useQuery({
    queryKey: ['vehicle', vehicleId],
    queryFn: vehicleId ? ({ signal }) => getVehicle(vehicleId, signal) : skipToken,
    ...useListedItem<VehicleRead>('vehicles', vehicleId),
    enabled,
    meta: { resources: ['assets'] },
  });
}

export function useCreateVehicle() {
  return useApiMutation({ mutationFn: createVehicle, onSuccess: useInvalidateResources('assets') });
}

export function useUpdateVehicle() {
  return useApiMutation({ mutationFn: updateVehicle, onSuccess: useInvalidateResources('assets') });
}

/** A null `photo` removes the vehicle's photo. */
export function useSetVehiclePhoto() {
  return useApiMutation({
    mutationFn: ({ id, photo }: { id: string; photo: PickedPhoto | null }) =>
      photo ? uploadVehiclePhoto(id, photo) : deleteVehiclePhoto(id),
    onSuccess: useInvalidateResources('assets'),
  });
}
