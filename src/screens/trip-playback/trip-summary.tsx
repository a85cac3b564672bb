import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TripStatePill } from '@/components/trips/trip-state-pill';
import { formatTripSubtitle, formatTripTitle } from '@/components/trips/trip-text';
import { FigureRow, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { TripRead } from '@/types/api';
import { getDurationFigure } from '@/utils/duration';

export function TripSummary({ trip }: { trip: TripRead }) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return (
    <View style={styles.summary}>
      <View>
        <Text role="heading" variant="compactTitle" numberOfLines={1}>
          {formatTripTitle(trip, formatters)}
        </Text>
        <View style={styles.details}>
          <Text variant="secondary" numberOfLines={2} style={styles.subtitle}>
            {formatTripSubtitle(trip, formatters)}
          </Text>
          <TripStatePill trip={trip} />
        </View>
      </View>
      <FigureRow
        figures={[
          { ...formatters.getDistanceFigure(trip.distanceKm), label: t('trips.figures.distance') },
          { ...getDurationFigure(trip.durationS), label: t('trips.figures.duration') },
          { ...formatters.getSpeedFigure(trip.maxSpeedKmh), label: t('trips.figures.topSpeed') },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subtitle: { flex: 1 },
});
