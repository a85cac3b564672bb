import throttle from 'lodash/throttle';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildAdjustableProps, Text } from '@/components/ui';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { TripDetail } from '@/types/api';
import type { Observable } from '@/utils/observable';
import { joinDetails } from '@/utils/text';

import { getTimeAt, interpolatePath } from './path';
import type { Playback } from './use-playback';

const LABEL_INTERVAL_MS = 100;
const ACCESSIBILITY_STEP_COUNT = 20;
const LABEL_PROPS = {
  variant: 'secondary',
  tabular: true,
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
} as const;

function useThrottledOffset(offset: Observable<number>): number {
  const [offsetS, setOffsetS] = useState(offset.get);
  useEffect(() => {
    const updateOffset = throttle(() => setOffsetS(offset.get()), LABEL_INTERVAL_MS);
    const unsubscribe = offset.subscribe(updateOffset);
    return () => {
      unsubscribe();
      updateOffset.cancel();
    };
  }, [offset]);
  return offsetS;
}

interface ScrubberProps {
  trip: TripDetail;
  playback: Playback;
  /** The chart. As a child, it does not render again when the labels change. */
  children: ReactNode;
}

/** Labels the chart with the time and the distance covered, and makes it a slider to screen readers. */
export function Scrubber({ trip, playback, children }: ScrubberProps) {
  const { t } = useTranslation();
  const { formatDistance, formatTime } = useFormatters();
  const { offset, durationS, seekTo } = playback;
  const offsetS = useThrottledOffset(offset);
  const positionLabel = joinDetails(
    formatTime(getTimeAt(trip, offsetS), { hasSeconds: true }),
    formatDistance(interpolatePath(trip.path, offsetS).distanceKm),
  );

  function stepOffset(direction: number): void {
    seekTo(offset.get() + (direction * durationS) / ACCESSIBILITY_STEP_COUNT);
  }

  return (
    <View
      {...buildAdjustableProps(stepOffset)}
      aria-label={t('playback.scrubber')}
      aria-valuetext={positionLabel}
    >
      {children}
      <View style={styles.labels}>
        <Text {...LABEL_PROPS}>{formatTime(trip.start)}</Text>
        <Text {...LABEL_PROPS} color="text" weight="semibold">
          {positionLabel}
        </Text>
        <Text {...LABEL_PROPS}>{formatTime(trip.end ?? getTimeAt(trip, durationS))}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.sm },
});
