import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { getVehicle, listVehicles, type VehicleQuery } from '@/services/endpoints/vehicles';

import { cursorPaging, selectItems } from './cursor-paging';

/** `data` holds the vehicles of all loaded pages. */
export function useVehicles(filter: VehicleQuery, { enabled = true } = {}) {
  return useInfiniteQuery({
    queryKey: ['vehicles', filter],
    queryFn: ({ pageParam, signal }) => listVehicles({ ...filter, cursor: pageParam }, signal),
    ...cursorPaging,
    select: selectItems,
    placeholderData: keepPreviousData,
    enabled,
    meta: { resources: ['assets'], persist: !filter.search },
  });
}

export function useVehicle(vehicleId: string | undefined) {
  return useQuery({
    queryKey: ['vehicle', vehicleId],
    queryFn: vehicleId ? ({ signal }) => getVehicle(vehicleId, signal) : skipToken,
    meta: { resources: ['assets'] },
  });
}
