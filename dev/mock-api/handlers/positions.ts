import { buildRunningTrip } from '../data/trips';
import { mockVehicles } from '../data/vehicles';
import { http } from '../http';
import { getMockRecord } from '../store';

export const positionHandlers = [
  http.get('/positions/latest', ({ response }) => {
    const items = mockVehicles.value.flatMap(({ position }) => position ?? []);
    return response(200).json({ items, nextCursor: null });
  }),

  http.get('/vehicles/{vehicle_id}/snapshot', ({ params, response }) => {
    const vehicle = getMockRecord(mockVehicles.value, params.vehicle_id);
    const currentTrip = vehicle.status === 'online' ? buildRunningTrip() : null;
    const trail = currentTrip?.outline ?? [];
    return response(200).json({ vehicle, distanceTodayKm: 86, currentTrip, trail });
  }),
];
