import sumBy from 'lodash/sumBy';

import type { TripDetail } from '@/types/api';

import { findRequestUser } from '../data/sessions';
import { mockTrips } from '../data/trips';
import { http } from '../http';
import { getMockRecord } from '../store';

function listVisibleTrips(request: Request): TripDetail[] {
  const canViewProtected = findRequestUser(request)?.permissions.includes('view_protected_trips');
  return mockTrips.value.map((trip) =>
    trip.protected && !canViewProtected
      ? { ...trip, locked: true, protection: null, outline: [], path: [] }
      : trip,
  );
}

function listMatchingTrips(request: Request): TripDetail[] {
  const { vehicleId, from, to } = Object.fromEntries(new URL(request.url).searchParams);
  return listVisibleTrips(request).filter(
    (trip) =>
      (!vehicleId || trip.vehicleId === vehicleId) &&
      (!from || new Date(trip.end ?? Date.now()) > new Date(from)) &&
      (!to || new Date(trip.start) < new Date(to)),
  );
}

function buildPage(trips: TripDetail[]) {
  return { items: trips.map(({ path, alerts, ...summary }) => summary), nextCursor: null };
}

export const tripHandlers = [
  http.get('/trips', ({ request, response }) =>
    response(200).json(buildPage(listMatchingTrips(request))),
  ),

  http.get('/trips/totals', ({ request, response }) => {
    const trips = listMatchingTrips(request);
    return response(200).json({
      tripCount: trips.length,
      distanceKm: sumBy(trips, (trip) => trip.distanceKm),
      drivingS: sumBy(trips, (trip) => trip.durationS - trip.idleS),
      idleS: sumBy(trips, (trip) => trip.idleS),
    });
  }),

  http.get('/trips/protected', ({ request, response }) =>
    response(200).json(buildPage(listVisibleTrips(request).filter((trip) => trip.protected))),
  ),

  http.get('/trips/{trip_id}', ({ request, params, response }) => {
    const trip = getMockRecord(listVisibleTrips(request), params.trip_id);
    return response(200).json(trip);
  }),

  http.patch('/trips/{trip_id}', async ({ request, params, response }) => {
    const trip = getMockRecord(mockTrips.value, params.trip_id);
    const update = await request.json();
    const protection = {
      protectedAt: new Date().toISOString(),
      protectedByName: findRequestUser(request)?.name ?? null,
      reason: update.reason || null,
    };
    trip.protected = update.protected;
    trip.protection = update.protected ? protection : null;
    return response(200).json(trip);
  }),
];
