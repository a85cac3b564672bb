import { scaleLinear } from 'd3-scale';
import { addSeconds } from 'date-fns/addSeconds';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import type { TripRead } from '@/types/api';
import type { Instant } from '@/utils/days';

import type { TripSelection } from './use-trip-selection';

const HOUR_LABELS = ['00', '06', '12', '18', '24'];
const BAR_HEIGHT = 12;

interface DayTimelineProps {
  trips: TripRead[];
  selection: TripSelection;
}

/** The day as a bar: trips in green, long idle periods in amber, and the time window outlined. */
export function DayTimeline({ trips, selection }: DayTimelineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dayFilter, windowFilter, timeWindow } = selection;
  const dayBounds = [new Date(dayFilter.from), new Date(dayFilter.to)];
  const getPercentage = scaleLinear(dayBounds, [0, 100]).clamp(true);

  function getPeriodStyle(start: Instant, end: Instant): ViewStyle {
    const left = getPercentage(new Date(start));
    return { left: `${left}%`, width: `${getPercentage(new Date(end)) - left}%` };
  }

  return (
    <View accessible role="img" aria-label={t('trips.timeline')} style={styles.timeline}>
      <View style={styles.track}>
        {trips.map(({ id, start, durationS }) => (
          <View
            key={id}
            style={[styles.period, getPeriodStyle(start, addSeconds(start, durationS))]}
          />
        ))}
        {trips
          .flatMap((trip) => trip.idlePeriods)
          .map(({ start, end }) => (
            <View key={start} style={[styles.period, styles.idle, getPeriodStyle(start, end)]} />
          ))}
        {timeWindow && (
          <View style={[styles.window, getPeriodStyle(windowFilter.from, windowFilter.to)]} />
        )}
      </View>
      <View style={styles.labels}>
        {HOUR_LABELS.map((label) => (
          <Text key={label} variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  timeline: { gap: 6 },
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.divider },
  period: {
    position: 'absolute',
    height: BAR_HEIGHT,
    minWidth: 3,
    borderRadius: 3,
    backgroundColor: tones.green.fill,
  },
  idle: { backgroundColor: tones.amber.fill },
  window: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.brand,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
