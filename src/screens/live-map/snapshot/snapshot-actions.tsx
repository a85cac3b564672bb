import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCallOperator } from '@/components/operators/use-call-operator';
import { Button } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useCurrentUser, usePermission } from '@/context/session';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { VehicleRead } from '@/types/api';

export function SnapshotActions({ vehicle }: { vehicle: VehicleRead }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const callOperator = useCallOperator();
  const canViewTrips = usePermission('view_trips');
  const canSendCommands = usePermission('request_status');
  const isOwnVehicle = useCurrentUser().operatorId === vehicle.operator?.id;
  const hasIcons = !useIsNarrowScreen();

  return (
    <View style={styles.row}>
      {canViewTrips && (
        <Button
          compact
          variant="tonal"
          icon={hasIcons ? 'trail-sign-outline' : undefined}
          label={t('snapshot.actions.trips')}
          style={styles.button}
          onPress={() => openScreen('Trips', { vehicleId: vehicle.id })}
        />
      )}
      {canSendCommands && vehicle.deviceId !== null && (
        <Button
          compact
          variant="tonal"
          icon={hasIcons ? 'key-outline' : undefined}
          label={t('snapshot.actions.commands')}
          style={styles.button}
          onPress={() => openScreen('Commands', { vehicleId: vehicle.id })}
        />
      )}
      {!isOwnVehicle && (
        <Button
          compact
          icon={hasIcons ? 'call' : undefined}
          label={t('snapshot.actions.call')}
          style={styles.callButton}
          onPress={() => callOperator(vehicle.operator)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  callButton: { flexGrow: 2 },
});
