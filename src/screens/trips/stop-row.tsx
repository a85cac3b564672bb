import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDistanceM } from '@/components/map/distance';
import { Icon, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { TripRead } from '@/types/api';
import { formatDuration } from '@/utils/duration';
import { splitAddress } from '@/utils/location';

/** Beyond this the vehicle moved between the trips: in a reporting gap, or with another operator. */
const MAX_PARKED_DISPLACEMENT_M = 500;

interface StopRowProps {
  previousTrip: TripRead;
  nextTrip: TripRead;
}

export function StopRow({ previousTrip, nextTrip }: StopRowProps) {
  const { t } = useTranslation();
  const { vehicleId, end, endPos, endAddress } = previousTrip;
  if (!end || vehicleId !== nextTrip.vehicleId) return null;
  const duration = formatDuration(differenceInSeconds(nextTrip.start, end));

  function formatStop(): string {
    if (getDistanceM(endPos, nextTrip.startPos) > MAX_PARKED_DISPLACEMENT_M) {
      return t('trips.stop.relocated', { duration });
    }
    if (!endAddress) return t('trips.stop.parked', { duration });
    return t('trips.stop.parkedAt', { duration, street: splitAddress(endAddress).street });
  }

  return (
    <View style={styles.row}>
      <Icon name="pause-circle-outline" size={18} color="iconMuted" />
      <Text variant="secondary" numberOfLines={2} style={styles.text}>
        {formatStop()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  text: { flex: 1 },
});
