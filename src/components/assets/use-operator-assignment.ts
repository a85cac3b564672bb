import { useTranslation } from 'react-i18next';

import { useUpdateVehicle } from '@/hooks/use-vehicles';
import type { OperatorContact, VehicleSummary } from '@/types/api';

import { buildToastCallbacks } from './mutation-toasts';

/** The fields of a vehicle that hold an operator record. */
export const OPERATOR_SLOTS = ['operator', 'custodian'] as const;

export type OperatorSlot = (typeof OPERATOR_SLOTS)[number];

export const SLOT_ID_FIELDS = { operator: 'operatorId', custodian: 'custodianId' } as const;

export function useOperatorAssignment() {
  const { t } = useTranslation();
  const { mutate, isPending } = useUpdateVehicle();

  function assignOperator(
    vehicle: VehicleSummary,
    slot: OperatorSlot,
    { id, name }: OperatorContact,
  ) {
    const message = t('vehicles.assignment.assigned', { name, vehicle: vehicle.name });
    mutate({ id: vehicle.id, [SLOT_ID_FIELDS[slot]]: id }, buildToastCallbacks(message));
  }

  function unassignOperator(
    vehicle: VehicleSummary,
    slot: OperatorSlot,
    { name }: OperatorContact,
  ) {
    const message = t('vehicles.assignment.unassigned', { name, vehicle: vehicle.name });
    mutate({ id: vehicle.id, [SLOT_ID_FIELDS[slot]]: null }, buildToastCallbacks(message));
  }

  return { assignOperator, unassignOperator, isPending };
}
