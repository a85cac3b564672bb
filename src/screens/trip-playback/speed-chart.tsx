import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { spacing } from '@/constants/theme';
import { makeStyles, useAppTheme } from '@/hooks/use-app-theme';
import type { PathPoint, TripDetail } from '@/types/api';

import { interpolatePath, samplePeakSpeeds } from './path';
import { useOffsetListener, type Playback } from './use-playback';

export const PANEL_GUTTER = spacing.xl;
const CHART_HEIGHT = 72;
const THUMB_SIZE = 18;
const SAMPLE_INTERVAL_COUNT = 150;
/** Keeps the chart of a slow trip low. */
const MIN_AXIS_SPEED_KMH = 30;

interface SpeedChartProps {
  trip: TripDetail;
  playback: Playback;
}

/** Speed over time, with a cursor at the playback position. Touching or dragging it seeks. */
export function SpeedChart({ trip, playback }: SpeedChartProps) {
  const styles = useStyles();
  const { green } = useAppTheme().tones;
  const width = useWindowDimensions().width - 2 * PANEL_GUTTER;
  const samples = useMemo(() => samplePeakSpeeds(trip.path, SAMPLE_INTERVAL_COUNT), [trip.path]);
  const axisSpeedKmh = Math.max(trip.maxSpeedKmh, MIN_AXIS_SPEED_KMH);
  const timeScale = scaleLinear([0, playback.durationS], [0, width]);
  const speedScale = scaleLinear([0, axisSpeedKmh], [CHART_HEIGHT - 1, THUMB_SIZE / 2]);
  const getX = (point: PathPoint) => timeScale(point.offsetS);
  const getY = (point: PathPoint) => speedScale(point.speedKmh);

  const cursorX = useSharedValue(0);
  const thumbY = useSharedValue(CHART_HEIGHT);
  const cursorStyle = useAnimatedStyle(() => ({ transform: [{ translateX: cursorX.get() }] }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateY: thumbY.get() }] }));
  useOffsetListener(playback.offset, (offsetS) => {
    cursorX.set(timeScale(offsetS));
    thumbY.set(getY(interpolatePath(samples, offsetS)));
  });

  function scrubTo({ x }: { x: number }): void {
    playback.pausePlayback();
    playback.seekTo(timeScale.invert(x));
  }

  // With no minimum distance it activates before the panel's own pan gesture.
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(scrubTo).onUpdate(scrubTo);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Svg width={width} height={CHART_HEIGHT} style={styles.plot}>
          <Path d={area(getX, CHART_HEIGHT, getY)(samples) ?? ''} fill={green.tint} />
          <Path
            d={line(getX, getY)(samples) ?? ''}
            fill="none"
            stroke={green.fill}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
        <Animated.View style={[styles.cursor, cursorStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plot: { pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    left: -1,
    width: 2,
    height: CHART_HEIGHT,
    alignItems: 'center',
    backgroundColor: colors.brand,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginTop: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.brand,
  },
}));
