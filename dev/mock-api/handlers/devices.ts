import { addAssignedVehicle, assignMockDevice, buildDevice, mockDevices } from '../data/devices';
import { http } from '../http';
import { matchesFilter, matchesSearch } from '../search';
import { getMockRecord } from '../store';

export const deviceHandlers = [
  http.get('/devices', ({ query, response }) => {
    const items = mockDevices.value
      .map(addAssignedVehicle)
      .filter(
        (device) =>
          matchesSearch(query.get('search'), device.imei, device.model) &&
          matchesFilter(query.get('archived') ?? 'false', device.archived) &&
          matchesFilter(query.get('online'), device.online) &&
          matchesFilter(query.get('assigned'), device.vehicleId !== null),
      );
    return response(200).json({ items, nextCursor: null });
  }),

  http.post('/devices', async ({ request, response }) => {
    const id = `device-${mockDevices.value.length + 1}`;
    const device = buildDevice({ ...(await request.json()), id, online: false, lastSeenAt: null });
    mockDevices.value.push(device);
    if (device.vehicleId) assignMockDevice(device.vehicleId, id);
    return response(201).json({ ...addAssignedVehicle(device), ingestToken: 'first-token' });
  }),

  http.get('/devices/gateway', ({ response }) =>
    response(200).json({
      host: 'gps.roadstead.test',
      teltonikaPort: 5027,
      gt06Port: 5023,
      usesTls: false,
    }),
  ),

  http.get('/devices/{device_id}', ({ params, response }) => {
    const device = getMockRecord(mockDevices.value, params.device_id);
    return response(200).json(addAssignedVehicle(device));
  }),

  http.patch('/devices/{device_id}', async ({ params, request, response }) => {
    const device = getMockRecord(mockDevices.value, params.device_id);
    Object.assign(device, await request.json());
    return response(200).json(addAssignedVehicle(device));
  }),

  http.post('/devices/{device_id}/token', ({ params, response }) => {
    const device = getMockRecord(mockDevices.value, params.device_id);
    return response(200).json({ ...addAssignedVehicle(device), ingestToken: 'rotated-token' });
  }),

  http.delete('/devices/{device_id}/rejections', ({ params, response }) => {
    const device = getMockRecord(mockDevices.value, params.device_id);
    Object.assign(device, { rejectionCounts: {}, lastRejectedAt: null });
    return response(200).json(addAssignedVehicle(device));
  }),
];
