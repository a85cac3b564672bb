import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, FigureRow, Icon, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { TripRead } from '@/types/api';
import { getDurationFigure } from '@/utils/duration';

export function CurrentTripCard({ trip }: { trip: TripRead | null }) {
  const { t } = useTranslation();
  const { formatTime, getDistanceFigure } = useFormatters();
  const openScreen = useOpenScreen();

  if (!trip) {
    return (
      <Card variant="inset">
        <Text variant="rowTitle">{t('snapshot.trip.title')}</Text>
        <Text variant="secondary">{t('snapshot.trip.none')}</Text>
      </Card>
    );
  }

  return (
    <Card variant="inset" onPress={() => openScreen('TripPlayback', { tripId: trip.id })}>
      <View style={styles.titleRow}>
        <Text variant="rowTitle">{t('snapshot.trip.title')}</Text>
        <Icon name="chevron-forward" size={18} color="iconMuted" />
      </View>
      <FigureRow
        figures={[
          { value: formatTime(trip.start), label: t('snapshot.trip.started') },
          { ...getDistanceFigure(trip.distanceKm), label: t('snapshot.trip.distance') },
          { ...getDurationFigure(trip.durationS), label: t('snapshot.trip.duration') },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 22,
    marginBottom: spacing.sm,
  },
});
