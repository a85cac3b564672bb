import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SEVERITY_APPEARANCE } from '@/components/alerts/alert-presentation';
import { RouteOutline } from '@/components/trips/route-outline';
import { TripStatePill } from '@/components/trips/trip-state-pill';
import { formatTripFigures, formatTripTimes } from '@/components/trips/trip-text';
import { Card, Dot, Icon, Pill, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { TripRead } from '@/types/api';
import { formatDay, type Day } from '@/utils/days';
import { formatLocation } from '@/utils/location';
import { joinDetails } from '@/utils/text';

/** Explains how much of a trip that crosses midnight counts in the totals of `day`. */
function MidnightNote({ trip, day }: { trip: TripRead; day: Day }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, getDay } = useFormatters();
  const firstDay = getDay(trip.start);
  const lastDay = trip.days.at(-1)?.day ?? day;
  if (firstDay === lastDay) return null;
  const share = trip.days.find((tripDay) => tripDay.day === day);

  return (
    <View style={styles.line}>
      <Icon name="moon-outline" size={14} color="textSecondary" />
      <Text variant="secondary" style={styles.lineText}>
        {joinDetails(
          firstDay < day &&
            t('trips.startedOnEarlierDay', { day: formatDay(firstDay, 'weekdayDayMonth') }),
          lastDay > day &&
            t('trips.endedOnLaterDay', { day: formatDay(lastDay, 'weekdayDayMonth') }),
          share && t('trips.distanceOnDay', { distance: formatDistance(share.distanceKm) }),
        )}
      </Text>
    </View>
  );
}

interface TripCardProps {
  trip: TripRead;
  /** The day that the list shows. */
  day: Day;
  hasVehicleName: boolean;
}

export const TripCard = memo(function TripCard({ trip, day, hasVehicleName }: TripCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrowScreen();
  const startLocation = formatLocation({ address: trip.startAddress, ...trip.startPos });
  const endLocation = formatLocation({ address: trip.endAddress, ...trip.endPos });

  return (
    <Card style={styles.card} onPress={() => openScreen('TripPlayback', { tripId: trip.id })}>
      <View>
        <View style={styles.header}>
          <Text variant="rowTitle" style={styles.times}>
            {formatTripTimes(trip, formatters)}
          </Text>
          {trip.highestAlertSeverity && (
            <Pill
              label={t('trips.alertCount', { count: trip.alertCount })}
              tone={SEVERITY_APPEARANCE[trip.highestAlertSeverity].tone}
            />
          )}
          <TripStatePill trip={trip} />
        </View>
        {hasVehicleName && (
          <Text variant="secondary" numberOfLines={1}>
            {joinDetails(trip.vehicle.name, trip.operatorName)}
          </Text>
        )}
      </View>
      <View style={styles.body}>
        <RouteOutline trip={trip} size={isNarrow ? 48 : 72} />
        <View style={styles.details}>
          <View style={styles.line}>
            <Dot tone="green" />
            <Text numberOfLines={1} style={styles.lineText}>
              {startLocation}
            </Text>
          </View>
          <View style={styles.line}>
            <View style={styles.endMarker} />
            <Text
              color={trip.end ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={styles.lineText}
            >
              {trip.end ? endLocation : t('trips.runningEnd')}
            </Text>
          </View>
          <Text variant="secondary">{formatTripFigures(trip, formatters)}</Text>
        </View>
        {!isNarrow && <Icon name="chevron-forward" size={18} color="iconMuted" />}
      </View>
      <MidnightNote trip={trip} day={day} />
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 10, paddingVertical: 14 },
  header: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  times: { flexGrow: 1 },
  body: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: spacing.xs, marginLeft: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lineText: { flex: 1 },
  endMarker: { width: 8, height: 8, borderRadius: 2, backgroundColor: colors.text },
}));
