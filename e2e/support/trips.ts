import { expect } from '@playwright/test';

import type { TripRead } from '@/types/api';

import { getData, type ApiClient } from './api';
import { buildUniqueName } from './tracker';

export async function waitForFinishedTrip(api: ApiClient, vehicleId: string): Promise<TripRead> {
  const params = { query: { vehicleId } };
  const getLatestTrip = async () => (await getData(api.GET('/trips', { params }))).items[0];
  await expect.poll(getLatestTrip).toMatchObject({ end: expect.any(String) });
  return getLatestTrip();
}

/** Returns the unique reason that the trip was protected with. */
export async function protectTrip(api: ApiClient, tripId: string): Promise<string> {
  const reason = buildUniqueName('Claim');
  const params = { path: { trip_id: tripId } };
  await getData(api.PATCH('/trips/{trip_id}', { params, body: { protected: true, reason } }));
  return reason;
}
