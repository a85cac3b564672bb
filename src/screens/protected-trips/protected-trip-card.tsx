import { StyleSheet, View } from 'react-native';

import { ProtectionNote } from '@/components/trips/protection-note';
import { RouteOutline } from '@/components/trips/route-outline';
import { formatTripTitle } from '@/components/trips/trip-text';
import { Card, Icon, RowDivider, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { TripRead } from '@/types/api';
import { joinDetails, joinFigures } from '@/utils/text';

export function ProtectedTripCard({ trip }: { trip: TripRead }) {
  const formatters = useFormatters();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrowScreen();
  const { formatDateTime, formatDistance } = formatters;

  return (
    <Card style={styles.card} onPress={() => openScreen('TripPlayback', { tripId: trip.id })}>
      <View style={styles.summary}>
        <RouteOutline trip={trip} size={isNarrow ? 56 : 64} />
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={2}>
            {formatTripTitle(trip, formatters)}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {joinDetails(trip.vehicle.name, trip.operatorName)}
          </Text>
          <Text variant="secondary">
            {joinFigures(formatDateTime(trip.start), formatDistance(trip.distanceKm))}
          </Text>
        </View>
        {!isNarrow && <Icon name="chevron-forward" size={18} color="iconMuted" />}
      </View>
      <RowDivider />
      {trip.protection && <ProtectionNote protection={trip.protection} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
