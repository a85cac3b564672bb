import { apiClient } from '@/services/api-client';
import type {
  operations,
  PageTripRead,
  TripDetail,
  TripRead,
  TripTotals,
  TripUpdate,
} from '@/types/api';

export type TripFilter = NonNullable<operations['get_trip_totals']['parameters']['query']>;
type PageQuery = NonNullable<operations['list_protected_trips']['parameters']['query']>;

export async function listTrips(
  params: TripFilter & PageQuery,
  signal: AbortSignal,
): Promise<PageTripRead> {
  const response = await apiClient.get<PageTripRead>('/trips', { params, signal });
  return response.data;
}

export async function getTripTotals(params: TripFilter, signal: AbortSignal): Promise<TripTotals> {
  const response = await apiClient.get<TripTotals>('/trips/totals', { params, signal });
  return response.data;
}

export async function listProtectedTrips(
  params: PageQuery,
  signal: AbortSignal,
): Promise<PageTripRead> {
  const response = await apiClient.get<PageTripRead>('/trips/protected', { params, signal });
  return response.data;
}

export async function getTrip(tripId: string, signal: AbortSignal): Promise<TripDetail> {
  const response = await apiClient.get<TripDetail>(`/trips/${tripId}`, { signal });
  return response.data;
}

export async function updateTrip(tripId: string, update: TripUpdate): Promise<TripRead> {
  const response = await apiClient.patch<TripRead>(`/trips/${tripId}`, update);
  return response.data;
}
