import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui';
import { useUpdateVehicle } from '@/hooks/use-vehicles';
import type { DeviceRead, VehicleRead } from '@/types/api';

import { EngineLockWarning } from './engine-lock-warning';
import { buildToastCallbacks } from './mutation-toasts';

interface DeviceAssignment {
  vehicle: Pick<VehicleRead, 'id' | 'name' | 'device'>;
  /** Null unassigns the vehicle's device. */
  device: DeviceRead | null;
}

type Consequence = 'move' | 'replace' | 'unassign';

/** What the assignment interrupts, with the most important first. */
function listConsequences({ vehicle, device }: DeviceAssignment): Consequence[] {
  const consequences: Consequence[] = [];
  if (device?.vehicle) consequences.push('move');
  if (vehicle.device) consequences.push(device ? 'replace' : 'unassign');
  return consequences;
}

/** Assigns a device, after a confirmation if that takes any device out of a vehicle. */
export function useDeviceAssignment() {
  const { t } = useTranslation();
  const { mutate, isPending } = useUpdateVehicle();
  // Kept after closing, so that the sheet has its text while it animates out.
  const [request, setRequest] = useState<DeviceAssignment>();
  const [isConfirming, setIsConfirming] = useState(false);

  function saveAssignment({ vehicle, device }: DeviceAssignment) {
    const message = t(device ? 'vehicles.assignment.assigned' : 'vehicles.assignment.unassigned', {
      name: t('vehicles.device'),
      vehicle: vehicle.name,
    });
    setIsConfirming(false);
    mutate({ id: vehicle.id, deviceId: device?.id ?? null }, buildToastCallbacks(message));
  }

  function assignDevice(assignment: DeviceAssignment) {
    if (assignment.device?.id === assignment.vehicle.device?.id) return;
    if (listConsequences(assignment).length === 0) {
      saveAssignment(assignment);
    } else {
      setRequest(assignment);
      setIsConfirming(true);
    }
  }

  function renderConfirmation(assignment: DeviceAssignment) {
    const { vehicle, device } = assignment;
    const consequences = listConsequences(assignment);
    const names = {
      vehicle: vehicle.name,
      previousVehicle: device?.vehicle?.name ?? '',
      previousModel: vehicle.device?.model ?? '',
    };
    return (
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive={!device}
        icon={device ? 'swap-horizontal' : 'unlink'}
        title={t(`devices.assignment.${consequences[0]}.title`, names)}
        message={consequences.map((key) => t(`devices.assignment.${key}.message`, names)).join(' ')}
        action={{
          label: t(`devices.assignment.${consequences[0]}.confirm`),
          onPress: () => saveAssignment(assignment),
        }}
      >
        <EngineLockWarning vehicleId={device?.vehicleId} />
        <EngineLockWarning vehicleId={vehicle.id} />
      </ConfirmationSheet>
    );
  }

  return { assignDevice, isPending, confirmationSheet: request && renderConfirmation(request) };
}
