import type { ComponentProps } from 'react';

import { ListRow } from '@/components/ui';
import { ROW_PHOTO_WIDTH, VehiclePhoto } from '@/components/vehicles/vehicle-photo';
import { sizes } from '@/constants/theme';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { VehicleSummary } from '@/types/api';

interface AssignedVehicleRowProps extends Partial<ComponentProps<typeof ListRow>> {
  vehicle: VehicleSummary;
}

export function AssignedVehicleRow({ vehicle, ...rowProps }: AssignedVehicleRowProps) {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      title={vehicle.name}
      subtitle={vehicle.plate}
      left={
        <VehiclePhoto photoUrl={vehicle.photoUrl} width={ROW_PHOTO_WIDTH} height={sizes.tile} />
      }
      onPress={() => openScreen('VehicleProfile', { vehicleId: vehicle.id })}
      {...rowProps}
    />
  );
}
