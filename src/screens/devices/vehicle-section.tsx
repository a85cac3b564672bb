import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignRow } from '@/components/assets/assign-row';
import { AssignedVehicleRow } from '@/components/assets/assigned-vehicle-row';
import { useDeviceAssignment } from '@/components/assets/use-device-assignment';
import { CardGroup, SectionHeader } from '@/components/ui';
import { VehiclePickerSheet } from '@/components/vehicles/vehicle-picker-sheet';
import { usePermission } from '@/context/session';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { DeviceRead, VehicleRead } from '@/types/api';

export function VehicleSection({ device }: { device: DeviceRead }) {
  const { t } = useTranslation();
  const canEdit = usePermission('edit_assets');
  const isOffline = useIsOffline();
  const { assignDevice, isPending, confirmationSheet } = useDeviceAssignment();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { vehicle } = device;

  function changeVehicle(selectedVehicle: VehicleRead | null) {
    if (selectedVehicle) assignDevice({ vehicle: selectedVehicle, device });
    else if (vehicle) assignDevice({ vehicle: { ...vehicle, device }, device: null });
  }

  const changeLink = {
    label: t('assets.change'),
    accessibilityLabel: t('devices.profile.changeVehicle'),
    disabled: isOffline || isPending,
    onPress: () => setIsPickerOpen(true),
  };

  return (
    <>
      <SectionHeader
        title={t('devices.vehicle')}
        link={canEdit && vehicle ? changeLink : undefined}
      />
      <CardGroup>
        {vehicle ? (
          <AssignedVehicleRow vehicle={vehicle} />
        ) : (
          <AssignRow
            label={t('devices.profile.assign')}
            subtitle={t('devices.profile.unassignedHint')}
            readOnly={{ label: t('devices.noVehicle'), icon: 'car-outline' }}
            isPending={isPending}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </CardGroup>
      <VehiclePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        vehicleId={device.vehicleId}
        noneLabel={t('devices.noVehicle')}
        requiresNetwork
        onChange={changeVehicle}
      />
      {confirmationSheet}
    </>
  );
}
