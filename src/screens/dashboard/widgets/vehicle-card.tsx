import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { VehiclePhoto } from '@/components/vehicles/vehicle-photo';
import { VehicleStatusPill } from '@/components/vehicles/vehicle-status-pill';
import { MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { useLiveVehicle } from '@/hooks/use-live-vehicle';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { VehicleRead } from '@/types/api';
import { formatVehicleLocation } from '@/utils/location';

const CARD_WIDTH = 166;

export function VehicleCard({ vehicle }: { vehicle: VehicleRead }) {
  const openScreen = useOpenScreen();
  const liveVehicle = useLiveVehicle(vehicle);
  const width = CARD_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <Card
      onPress={() => openScreen('LiveMap', { vehicleId: vehicle.id })}
      style={[styles.card, { width }]}
    >
      <VehiclePhoto photoUrl={vehicle.photoUrl} width="100%" height={96} radius={0} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {vehicle.name}
          </Text>
          <VehicleStatusPill status={liveVehicle.status} />
        </View>
        <Text variant="caption" numberOfLines={1}>
          {formatVehicleLocation(liveVehicle)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  details: { gap: spacing.xs, paddingHorizontal: 10, paddingVertical: 9 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flex: 1 },
});
