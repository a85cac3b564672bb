import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

import {
  getTrip,
  getTripTotals,
  listProtectedTrips,
  listTrips,
  updateTrip,
  type TripFilter,
} from '@/services/endpoints/trips';
import type { TripRead, TripUpdate } from '@/types/api';

import { cursorPaging, selectItems, type Page } from './cursor-paging';
import { useApiMutation } from './use-api-mutation';
import { useInvalidateResources } from './use-invalidate-resources';

/** Holds one vehicle's day, so that its timeline needs no second page. */
const TRIP_PAGE_SIZE = 100;
const REFRESH_INTERVAL_MS = 30_000;

function getRefreshInterval({ to }: TripFilter): number | false {
  const hasEnded = to && Date.parse(to) < Date.now();
  return hasEnded ? false : REFRESH_INTERVAL_MS;
}

/** A trip that ends between two page requests is on both pages. */
function selectUniqueTrips(data: InfiniteData<Page<TripRead>>): TripRead[] {
  return uniqBy(selectItems(data), 'id');
}

/** `data` holds the trips that overlap the range: the running ones, then the latest first. */
export function useTrips(filter: TripFilter) {
  return useInfiniteQuery({
    queryKey: ['trips', filter],
    queryFn: ({ pageParam, signal }) =>
      listTrips({ ...filter, cursor: pageParam, limit: TRIP_PAGE_SIZE }, signal),
    ...cursorPaging,
    select: selectUniqueTrips,
    enabled: useIsFocused(),
    refetchInterval: () => getRefreshInterval(filter),
    meta: { resources: ['assets'] },
  });
}

export function useTripTotals(filter: TripFilter) {
  return useQuery({
    queryKey: ['tripTotals', filter],
    queryFn: ({ signal }) => getTripTotals(filter, signal),
    enabled: useIsFocused(),
    refetchInterval: () => getRefreshInterval(filter),
  });
}

/** `data` holds the protected trips, most recently protected first. */
export function useProtectedTrips() {
  return useInfiniteQuery({
    queryKey: ['protectedTrips'],
    queryFn: ({ pageParam, signal }) => listProtectedTrips({ cursor: pageParam }, signal),
    ...cursorPaging,
    select: selectItems,
    meta: { resources: ['assets'] },
  });
}

/** Any trip can become protected, so its path is held only while a screen shows it. */
export function useTrip(tripId: string) {
  return useQuery({
    queryKey: ['trip', tripId],
    queryFn: ({ signal }) => getTrip(tripId, signal),
    enabled: useIsFocused(),
    gcTime: 0,
    refetchInterval: ({ state }) => state.data?.end === null && REFRESH_INTERVAL_MS,
    meta: { persist: false, resources: ['assets'] },
  });
}

export function useUpdateTrip(tripId: string) {
  return useApiMutation({
    mutationFn: (update: TripUpdate) => updateTrip(tripId, update),
    onSuccess: useInvalidateResources('assets'),
  });
}
