import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, Text } from '@/components/ui';
import { VehiclePhoto } from '@/components/vehicles/vehicle-photo';
import { VehicleStatusPill } from '@/components/vehicles/vehicle-status-pill';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useVehiclePosition } from '@/hooks/use-positions';
import { formatLocation } from '@/utils/location';

interface VehicleRowProps {
  vehicleId: string;
  onSelect: (vehicleId: string) => void;
}

export const VehicleRow = memo(function VehicleRow({ vehicleId, onSelect }: VehicleRowProps) {
  const { getSpeedFigure } = useFormatters();
  const position = useVehiclePosition(vehicleId);
  if (!position) return null;
  const speed = getSpeedFigure(position.speedKmh);

  return (
    <ListRow
      title={position.name}
      subtitle={formatLocation(position)}
      subtitleLineCount={1}
      left={<VehiclePhoto photoUrl={position.photoUrl} width={56} height={44} />}
      right={
        position.status === 'online' ? (
          <Text variant="rowTitle" tabular>
            {speed.value}
            <Text variant="secondary" weight="medium">{` ${speed.unit}`}</Text>
          </Text>
        ) : (
          <VehicleStatusPill status={position.status} />
        )
      }
      style={styles.row}
      onPress={() => onSelect(vehicleId)}
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
