import { StyleSheet } from 'react-native';

import { Card, ListRow } from '@/components/ui';
import { NoAssignmentCard } from '@/components/vehicles/no-assignment-card';
import { VehiclePhoto } from '@/components/vehicles/vehicle-photo';
import { VehicleStatusPill } from '@/components/vehicles/vehicle-status-pill';
import { spacing } from '@/constants/theme';
import { useLiveVehicle } from '@/hooks/use-live-vehicle';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { VehicleRead } from '@/types/api';
import { formatVehicleLocation } from '@/utils/location';
import { joinDetails } from '@/utils/text';

import type { WidgetProps } from './widget-props';

function OwnVehicleCard({ vehicle }: { vehicle: VehicleRead }) {
  const openScreen = useOpenScreen();
  const liveVehicle = useLiveVehicle(vehicle);
  return (
    <Card onPress={() => openScreen('LiveMap', { vehicleId: vehicle.id })} style={styles.card}>
      <VehiclePhoto photoUrl={vehicle.photoUrl} size="full" width="100%" height={176} radius={0} />
      <ListRow
        title={joinDetails(vehicle.name, vehicle.plate)}
        subtitle={formatVehicleLocation(liveVehicle)}
        pill={<VehicleStatusPill status={liveVehicle.status} />}
        style={styles.row}
      />
    </Card>
  );
}

export function OwnVehicleWidget({ dashboard }: WidgetProps) {
  const vehicles = dashboard.fleet?.vehicles ?? [];
  if (vehicles.length === 0) return <NoAssignmentCard />;
  return vehicles.map((vehicle) => <OwnVehicleCard key={vehicle.id} vehicle={vehicle} />);
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  row: { paddingHorizontal: spacing.lg },
});
