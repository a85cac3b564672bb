import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow } from '@/components/ui';
import { NoAssignmentCard } from '@/components/vehicles/no-assignment-card';
import { VehiclePhoto } from '@/components/vehicles/vehicle-photo';
import { VehicleStatusPill } from '@/components/vehicles/vehicle-status-pill';
import { useLiveVehicle } from '@/hooks/use-live-vehicle';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { VehicleRead } from '@/types/api';
import { formatVehicleLocation } from '@/utils/location';

import { VehiclesHeader } from './vehicles-widget';
import type { WidgetProps } from './widget-props';

function LiveVehicleRow({ vehicle }: { vehicle: VehicleRead }) {
  const openScreen = useOpenScreen();
  const liveVehicle = useLiveVehicle(vehicle);
  return (
    <ListRow
      title={vehicle.name}
      subtitle={formatVehicleLocation(liveVehicle)}
      subtitleLineCount={2}
      left={<VehiclePhoto photoUrl={vehicle.photoUrl} />}
      pill={<VehicleStatusPill status={liveVehicle.status} />}
      onPress={() => openScreen('LiveMap', { vehicleId: vehicle.id })}
    />
  );
}

export function AssignedVehiclesWidget({ dashboard }: WidgetProps) {
  const { t } = useTranslation();
  const vehicles = dashboard.fleet?.vehicles ?? [];
  if (vehicles.length === 0) return <NoAssignmentCard />;

  return (
    <>
      <VehiclesHeader title={t('dashboard.vehicles.assigned')} />
      <CardGroup>
        {vehicles.map((vehicle) => (
          <LiveVehicleRow key={vehicle.id} vehicle={vehicle} />
        ))}
      </CardGroup>
    </>
  );
}
