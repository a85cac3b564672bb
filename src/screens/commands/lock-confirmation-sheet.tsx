import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Card, ConfirmationSheet, ListRow, type SheetControlProps } from '@/components/ui';
import { VehiclePhoto } from '@/components/vehicles/vehicle-photo';
import { useFormatters } from '@/hooks/use-formatters';
import { useLiveVehicle } from '@/hooks/use-live-vehicle';
import { useNow } from '@/hooks/use-now';
import type { VehicleRead } from '@/types/api';
import { formatRelativeTime } from '@/utils/duration';
import { getErrorMessage } from '@/utils/error-message';
import { formatLocation } from '@/utils/location';
import { joinDetails, preventWrapping } from '@/utils/text';

import { LOCK_SPEED_LIMIT_KMH } from './command-types';

function MotionSummary({ vehicle: { photoUrl, position } }: { vehicle: VehicleRead }) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const now = useNow();
  const title = position
    ? t(`commands.lock.motion.${position.status}`, { speed: formatSpeed(position.speedKmh) })
    : t('format.noPosition');

  return (
    <Card variant="inset" style={styles.card}>
      <ListRow
        title={title}
        subtitle={
          position &&
          joinDetails(
            formatLocation(position),
            preventWrapping(formatRelativeTime(position.ts, now)),
          )
        }
        subtitleLineCount={0}
        left={<VehiclePhoto photoUrl={photoUrl} width={56} height={44} />}
      />
    </Card>
  );
}

interface LockConfirmationSheetProps extends SheetControlProps {
  vehicle: VehicleRead;
  isSending: boolean;
  error: Error | null;
  onConfirm: () => void;
}

export function LockConfirmationSheet({
  vehicle: fetchedVehicle,
  isSending,
  error,
  onConfirm,
  ...sheetProps
}: LockConfirmationSheetProps) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const vehicle = useLiveVehicle(fetchedVehicle);
  const message = vehicle.operator
    ? t('commands.lock.messageWithOperator', { operatorName: vehicle.operator.name })
    : t('commands.lock.message');
  const speedLimit = formatSpeed(LOCK_SPEED_LIMIT_KMH);
  const isOverSpeedLimit =
    vehicle.position?.status === 'online' && vehicle.position.speedKmh >= LOCK_SPEED_LIMIT_KMH;

  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      icon="lock-closed"
      title={t('commands.lock.title', { vehicleName: vehicle.name })}
      message={message}
      error={error ? getErrorMessage(error) : undefined}
      action={{
        label: t('commands.types.engine_lock.name'),
        icon: 'lock-closed',
        loading: isSending,
        onPress: onConfirm,
      }}
    >
      <MotionSummary vehicle={vehicle} />
      {isOverSpeedLimit && !error && (
        <Banner message={t('commands.lock.tooFast', { speedLimit })} />
      )}
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
