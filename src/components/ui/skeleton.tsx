import range from 'lodash/range';
import { useEffect } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { Card } from './card';
import { CardGroup } from './card-group';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.45;
const CARD_COUNT = 5;
const ROW_COUNT = 6;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width, height = 14, radius = radii.small }: SkeletonProps) {
  const backgroundColor = useAppTheme().colors.divider;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor }, pulseStyle]} />
  );
}

/** In the shape of a `ListRow`. */
export function SkeletonRow({ tileSize = sizes.tile }: { tileSize?: number }) {
  return (
    <View style={styles.row}>
      <Skeleton width={tileSize} height={tileSize} radius={radii.tile} />
      <View style={styles.lines}>
        <Skeleton width="55%" />
        <Skeleton width="80%" height={10} />
      </View>
    </View>
  );
}

/** In the shape of a list that fills a sheet. */
export function SkeletonRows() {
  return (
    <View>
      {range(ROW_COUNT).map((index) => (
        <SkeletonRow key={index} />
      ))}
    </View>
  );
}

/** In the shape of a `CardGroup`. */
export function SkeletonGroup({ count = ROW_COUNT }: { count?: number }) {
  return (
    <CardGroup>
      {range(count).map((index) => (
        <SkeletonRow key={index} />
      ))}
    </CardGroup>
  );
}

/** In the shape of a list of cards with thumbnails. */
export function SkeletonCards() {
  return (
    <View style={styles.cards}>
      {range(CARD_COUNT).map((index) => (
        <Card key={index} style={styles.card}>
          <SkeletonRow tileSize={64} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  cards: { gap: spacing.md },
  card: { paddingHorizontal: spacing.md, paddingVertical: 0 },
});
