import { assignMockDevice } from '../data/devices';
import { mockOperators } from '../data/operators';
import { buildUntrackedVehicle, mockVehicles } from '../data/vehicles';
import { http } from '../http';
import { matchesFilter, matchesSearch } from '../search';
import { getMockRecord } from '../store';

function findOperator(operatorId: string | null) {
  return mockOperators.value.find(({ id }) => id === operatorId) ?? null;
}

export const vehicleHandlers = [
  http.get('/vehicles', ({ query, response }) => {
    const items = mockVehicles.value.filter(
      (vehicle) =>
        matchesSearch(query.get('search'), vehicle.name, vehicle.plate) &&
        matchesFilter(query.get('status'), vehicle.status) &&
        matchesFilter(query.get('archived') ?? 'false', vehicle.archived) &&
        matchesFilter(query.get('hasOperator'), vehicle.operatorId !== null) &&
        matchesFilter(query.get('hasDevice'), vehicle.deviceId !== null),
    );
    return response(200).json({ items, nextCursor: null });
  }),

  http.post('/vehicles', async ({ request, response }) => {
    const id = `vehicle-${mockVehicles.value.length + 1}`;
    const vehicle = buildUntrackedVehicle({ ...(await request.json()), id });
    mockVehicles.value.push(vehicle);
    return response(201).json(vehicle);
  }),

  http.get('/vehicles/{vehicle_id}', ({ params, response }) => {
    const vehicle = getMockRecord(mockVehicles.value, params.vehicle_id);
    return response(200).json(vehicle);
  }),

  http.patch('/vehicles/{vehicle_id}', async ({ params, request, response }) => {
    const vehicle = getMockRecord(mockVehicles.value, params.vehicle_id);
    const { deviceId, ...changes } = await request.json();
    if (deviceId !== undefined) assignMockDevice(vehicle.id, deviceId);
    Object.assign(vehicle, changes);
    vehicle.operator = findOperator(vehicle.operatorId);
    vehicle.custodian = findOperator(vehicle.custodianId);
    return response(200).json(vehicle);
  }),

  // The mock stores no images, so the vehicle keeps its placeholder.
  http.put('/vehicles/{vehicle_id}/photo', ({ params, response }) => {
    const vehicle = getMockRecord(mockVehicles.value, params.vehicle_id);
    return response(200).json(vehicle);
  }),

  http.delete('/vehicles/{vehicle_id}/photo', ({ params, response }) => {
    const vehicle = getMockRecord(mockVehicles.value, params.vehicle_id);
    vehicle.photoUrl = null;
    return response(200).json(vehicle);
  }),
];
