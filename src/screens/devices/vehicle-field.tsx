import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EngineLockWarning } from '@/components/assets/engine-lock-warning';
import { Banner, SelectField } from '@/components/ui';
import { VehiclePickerSheet } from '@/components/vehicles/vehicle-picker-sheet';
import { useVehicle } from '@/hooks/use-vehicles';

import type { DeviceValues } from './device-schema';

export function VehicleField({ control }: { control: Control<DeviceValues> }) {
  const { t } = useTranslation();
  const { value: vehicleId, onChange } = useController({ control, name: 'vehicleId' }).field;
  const { data: vehicle } = useVehicle(vehicleId ?? undefined);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('devices.vehicle')}
        icon="car-outline"
        valueLabel={vehicle?.name}
        placeholder={t('devices.noVehicle')}
        onPress={() => setIsPickerOpen(true)}
      />
      {vehicle?.device && (
        <Banner
          icon="swap-horizontal"
          message={t('devices.form.replacesDevice', { model: vehicle.device.model })}
        />
      )}
      <EngineLockWarning vehicleId={vehicleId} />
      <VehiclePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        vehicleId={vehicleId}
        noneLabel={t('devices.noVehicle')}
        onChange={(selectedVehicle) => onChange(selectedVehicle?.id ?? null)}
      />
    </>
  );
}
