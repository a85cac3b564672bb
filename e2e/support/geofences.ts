import type { Coordinate } from '@/types/api';

import { getData, type ApiClient } from './api';
import { buildUniqueName } from './tracker';

/** Creates a restricted circle of 100 m that alerts on entry, and returns its name. */
export async function createRestrictedGeofence(
  api: ApiClient,
  center: Coordinate,
): Promise<string> {
  const name = buildUniqueName('Yard');
  await getData(
    api.POST('/geofences', {
      body: {
        name,
        type: 'restricted',
        shape: 'circle',
        center,
        radiusM: 100,
        notifyOn: ['enter'],
      },
    }),
  );
  return name;
}
