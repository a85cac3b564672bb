import type { OperatorRead } from '@/types/api';

import { createMockStore } from '../store';
import { mockVehicles } from './vehicles';

export function buildOperator(overrides: Partial<OperatorRead> = {}): OperatorRead {
  return {
    id: 'operator-1',
    name: 'Dev Raman',
    phone: '+14165550107',
    role: 'operator',
    status: 'active',
    userId: null,
    userName: null,
    vehicleIds: [],
    vehicles: [],
    ...overrides,
  };
}

/** Assignments are stored on `mockVehicles` only. */
export function addAssignedVehicles(operator: OperatorRead): OperatorRead {
  const vehicles = mockVehicles.value.filter(({ operatorId, custodianId }) =>
    [operatorId, custodianId].includes(operator.id),
  );
  return { ...operator, vehicles, vehicleIds: vehicles.map(({ id }) => id) };
}

export const mockOperators = createMockStore(() => [
  buildOperator(),
  buildOperator({ id: 'operator-2', name: 'Lena Kovac', phone: '+14165550112' }),
  buildOperator({ id: 'operator-3', name: 'Carla Mendes', phone: null, role: 'custodian' }),
]);
