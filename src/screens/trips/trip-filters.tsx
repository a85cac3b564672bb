import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';
import { VehiclePickerSheet } from '@/components/vehicles/vehicle-picker-sheet';

import { TimeWindowSheet } from './time-window-sheet';
import type { TripSelection } from './use-trip-selection';

interface TripFiltersProps {
  selection: TripSelection;
  /** Undefined until the selected vehicle has loaded. */
  vehicleName: string | undefined;
}

export function TripFilters({ selection, vehicleName }: TripFiltersProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'vehicle' | 'timeWindow'>();
  const { vehicleId, timeWindow } = selection;
  const vehicleLabel = vehicleId ? (vehicleName ?? t('trips.oneVehicle')) : t('trips.allVehicles');
  const windowLabel = timeWindow ? t('format.range', { ...timeWindow }) : t('trips.window.allDay');

  return (
    <>
      <ChipRow>
        <Chip
          isDropdown
          icon="car-outline"
          label={vehicleLabel}
          accessibilityLabel={t('trips.vehicleFilter', { name: vehicleLabel })}
          selected={vehicleId !== undefined}
          onPress={() => setOpenSheet('vehicle')}
        />
        <Chip
          isDropdown
          icon="time-outline"
          label={windowLabel}
          accessibilityLabel={t('trips.window.filter', { range: windowLabel })}
          selected={timeWindow !== null}
          onPress={() => setOpenSheet('timeWindow')}
        />
      </ChipRow>
      <VehiclePickerSheet
        isOpen={openSheet === 'vehicle'}
        onClose={() => setOpenSheet(undefined)}
        vehicleId={vehicleId}
        noneLabel={t('trips.allVehicles')}
        onChange={(vehicle) => selection.setVehicleId(vehicle?.id)}
      />
      <TimeWindowSheet
        isOpen={openSheet === 'timeWindow'}
        onClose={() => setOpenSheet(undefined)}
        value={timeWindow}
        onChange={selection.setTimeWindow}
      />
    </>
  );
}
