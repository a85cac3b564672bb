import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { VehiclePickerSheet } from '@/components/vehicles/vehicle-picker-sheet';
import type { VehicleRead } from '@/types/api';

interface VehicleFieldProps {
  error: string | undefined;
  onChange: (vehicleId: string) => void;
}

export function VehicleField({ error, onChange }: VehicleFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [vehicle, setVehicle] = useState<VehicleRead | null>(null);

  function selectVehicle(selectedVehicle: VehicleRead | null) {
    setVehicle(selectedVehicle);
    onChange(selectedVehicle?.id ?? '');
  }

  return (
    <>
      <SelectField
        label={t('compliance.form.vehicle')}
        icon="car-outline"
        valueLabel={vehicle?.name}
        placeholder={t('compliance.form.chooseVehicle')}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      <VehiclePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        vehicleId={vehicle?.id}
        onChange={selectVehicle}
      />
    </>
  );
}
