import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EngineLockWarning } from '@/components/assets/engine-lock-warning';
import { Banner } from '@/components/ui';
import { VehicleSelectField } from '@/components/vehicles/vehicle-select-field';
import { useVehicle } from '@/hooks/use-vehicles';

import type { DeviceValues } from './device-schema';

export function VehicleField({ control }: { control: Control<DeviceValues> }) {
  const { t } = useTranslation();
  const { value: vehicleId, onChange } = useController({ control, name: 'vehicleId' }).field;
  const { data: vehicle } = useVehicle(vehicleId ?? undefined);

  return (
    <>
      <VehicleSelectField
        isOptional
        vehicleId={vehicleId}
        placeholder={t('devices.noVehicle')}
        onChange={onChange}
      />
      {vehicle?.device && (
        <Banner
          icon="swap-horizontal"
          message={t('devices.form.replacesDevice', { model: vehicle.device.model })}
        />
      )}
      <EngineLockWarning vehicleId={vehicleId} />
    </>
  );
}
