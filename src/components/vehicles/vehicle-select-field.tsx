import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { useVehicle } from '@/hooks/use-vehicles';

import { VehiclePickerSheet } from './vehicle-picker-sheet';

interface VehicleSelectFieldProps {
  vehicleId: string | null;
  placeholder: string;
  /** Offers `placeholder` as an option that clears the selection. */
  isOptional?: boolean;
  error?: string;
  onChange: (vehicleId: string | null) => void;
}

export function VehicleSelectField({
  vehicleId,
  placeholder,
  isOptional = false,
  error,
  onChange,
}: VehicleSelectFieldProps) {
  const { t } = useTranslation();
  const { data: vehicle } = useVehicle(vehicleId ?? undefined);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('vehiclePicker.title')}
        icon="car-outline"
        valueLabel={vehicle?.name}
        placeholder={placeholder}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      <VehiclePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        vehicleId={vehicleId}
        noneLabel={isOptional ? placeholder : undefined}
        onChange={(selectedVehicle) => onChange(selectedVehicle?.id ?? null)}
      />
    </>
  );
}
