import { mockGeofences } from '../data/geofences';
import { http } from '../http';

export const geofenceHandlers = [
  http.get('/geofences', ({ response }) =>
    response(200).json({ items: mockGeofences.value, nextCursor: null }),
  ),
];
