import { mockDevices } from '../data/devices';
import { mockOperators } from '../data/operators';
import { mockVehicles } from '../data/vehicles';
import { http } from '../http';

export const assetHandlers = [
  http.get('/assets/summary', ({ response }) =>
    response(200).json({
      vehicleCount: mockVehicles.value.filter(({ archived }) => !archived).length,
      deviceCount: mockDevices.value.filter(({ archived }) => !archived).length,
      operatorCount: mockOperators.value.filter(({ status }) => status === 'active').length,
    }),
  ),
];
