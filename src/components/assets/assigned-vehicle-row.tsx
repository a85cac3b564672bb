import type { ComponentProps } from 'react';

import { ListRow } from '@/components/ui';
import { VehiclePhoto } from '@/components/vehicles/vehicle-photo';
import { sizes } from '@/constants/theme';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { VehicleSummary } from '@/types/api';

const PHOTO_WIDTH = 52;

interface AssignedVehicleRowProps extends Partial<ComponentProps<typeof ListRow>> {
  vehicle: VehicleSummary;
}

export function AssignedVehicleRow({ vehicle, ...rowProps }: AssignedVehicleRowProps) {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      title={vehicle.name}
      subtitle={vehicle.plate}
      left={<VehiclePhoto photoUrl={vehicle.photoUrl} width={PHOTO_WIDTH} height={sizes.tile} />}
      onPress={() => openScreen('VehicleProfile', { vehicleId: vehicle.id })}
      {...rowProps}
    />
  );
}
