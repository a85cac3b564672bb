import uniqueId from 'lodash/uniqueId';

import { buildGeofence, mockGeofences } from '../data/geofences';
import { http } from '../http';
import { getMockRecord } from '../store';

export const geofenceHandlers = [
  http.get('/geofences', ({ response }) =>
    response(200).json({ items: mockGeofences.value, nextCursor: null }),
  ),

  http.post('/geofences', async ({ request, response }) => {
    const geofence = buildGeofence({ ...(await request.json()), id: uniqueId('new-geofence-') });
    mockGeofences.value.push(geofence);
    return response(201).json(geofence);
  }),

  http.patch('/geofences/{geofence_id}', async ({ params, request, response }) => {
    const geofence = getMockRecord(mockGeofences.value, params.geofence_id);
    return response(200).json(Object.assign(geofence, await request.json()));
  }),

  http.delete('/geofences/{geofence_id}', ({ params, response }) => {
    mockGeofences.value = mockGeofences.value.filter(({ id }) => id !== params.geofence_id);
    return response(204).empty();
  }),
];
