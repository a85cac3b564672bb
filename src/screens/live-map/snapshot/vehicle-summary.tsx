import { secondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { PlateBadge } from '@/components/vehicles/plate-badge';
import { VehiclePhoto } from '@/components/vehicles/vehicle-photo';
import { VehicleStatusPill } from '@/components/vehicles/vehicle-status-pill';
import { spacing } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useNow } from '@/hooks/use-now';
import type { LatestPosition } from '@/types/api';
import { formatDuration } from '@/utils/duration';

const PHOTO_WIDTH = 88;
const NARROW_PHOTO_WIDTH = 66;
export const PHOTO_HEIGHT = 68;

interface VehicleSummaryProps {
  vehicle: Pick<LatestPosition, 'name' | 'plate' | 'photoUrl'> & { operatorName?: string | null };
  position: LatestPosition | undefined;
}

export function VehicleSummary({ vehicle, position }: VehicleSummaryProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const photoWidth = isNarrow ? NARROW_PHOTO_WIDTH : PHOTO_WIDTH;
  const photoHeight = (PHOTO_HEIGHT * photoWidth) / PHOTO_WIDTH;

  return (
    <View style={styles.row}>
      <VehiclePhoto photoUrl={vehicle.photoUrl} width={photoWidth} height={photoHeight} />
      <View style={styles.identity}>
        <Text
          role="heading"
          variant="compactTitle"
          numberOfLines={2}
          style={!isNarrow && styles.largeName}
        >
          {vehicle.name}
        </Text>
        <View style={styles.details}>
          <PlateBadge plate={vehicle.plate} />
          <Text variant="secondary" numberOfLines={1} style={styles.operator}>
            {vehicle.operatorName ?? t('snapshot.unassigned')}
          </Text>
        </View>
      </View>
      {position && <StatusWithDuration position={position} />}
    </View>
  );
}

function StatusWithDuration({ position }: { position: LatestPosition }) {
  const { t } = useTranslation();
  const durationS = Math.max(useNow() - Date.parse(position.statusSince), 0) / 1000;
  // Whole hours keep the caption as narrow as the pill.
  const roundedDurationS =
    durationS < secondsInHour ? durationS : durationS - (durationS % secondsInHour);

  return (
    <View accessible style={styles.status}>
      <VehicleStatusPill status={position.status} />
      <Text variant="caption" tabular>
        {t('snapshot.statusDuration', { duration: formatDuration(roundedDurationS) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1, gap: spacing.xs },
  largeName: { fontSize: 22, lineHeight: 28 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  operator: { maxWidth: '100%' },
  status: { alignItems: 'flex-end', gap: spacing.xs },
});
