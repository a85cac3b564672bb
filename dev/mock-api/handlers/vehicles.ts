import { mockVehicles } from '../data/vehicles';
import { buildErrorResponse, http } from '../http';

export const vehicleHandlers = [
  http.get('/vehicles', ({ query, response }) => {
    const searchText = query.get('search')?.toLowerCase() ?? '';
    const items = mockVehicles.value.filter(({ name, plate }) =>
      `${name} ${plate}`.toLowerCase().includes(searchText),
    );
    return response(200).json({ items, nextCursor: null });
  }),

  http.get('/vehicles/{vehicle_id}', ({ params, response }) => {
    const vehicle = mockVehicles.value.find(({ id }) => id === params.vehicle_id);
    return vehicle
      ? response(200).json(vehicle)
      : response.untyped(buildErrorResponse(404, 'not_found'));
  }),
];
