import range from 'lodash/range';
import { View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';

import { projectToWorld } from '@/components/map/projection';
import { IconTile } from '@/components/ui';
import { radii } from '@/constants/theme';
import { makeStyles, useAppTheme } from '@/hooks/use-app-theme';
import type { TripRead } from '@/types/api';
import type { Coordinate, ScreenPoint } from '@/types/map';

const VIEW_SIZE = 72;
const ROUTE_SIZE = 50;
/** Keeps GPS drift from filling the tile as if it were a route. */
const MAX_ZOOM = 15;
const GRID_PATH = range(12, VIEW_SIZE, 16)
  .map((offset) => `M${offset} 0V${VIEW_SIZE}M0 ${offset}H${VIEW_SIZE}`)
  .join('');

function getExtent(values: number[]): { center: number; length: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, length: max - min };
}

function fitOutline(outline: Coordinate[]): ScreenPoint[] {
  const points = outline.map((coordinate) => projectToWorld(coordinate, MAX_ZOOM));
  const xExtent = getExtent(points.map(({ x }) => x));
  const yExtent = getExtent(points.map(({ y }) => y));
  const scale = ROUTE_SIZE / Math.max(xExtent.length, yExtent.length, ROUTE_SIZE);
  return points.map(({ x, y }) => ({
    x: VIEW_SIZE / 2 + (x - xExtent.center) * scale,
    y: VIEW_SIZE / 2 + (y - yExtent.center) * scale,
  }));
}

/** The shape of a trip's route with a dot at its start, or a lock if the user may not see it. */
export function RouteOutline({ trip, size = VIEW_SIZE }: { trip: TripRead; size?: number }) {
  const styles = useStyles();
  const { mapColors, tones } = useAppTheme();
  if (trip.locked) return <IconTile icon="lock-closed-outline" tone="grey" size={size} />;

  const points = fitOutline(trip.outline);
  const start = points.at(0);
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
        <Path d={GRID_PATH} stroke={mapColors.road} />
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={tones.green.text}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {start && <Circle cx={start.x} cy={start.y} r={3.5} fill={tones.green.fill} />}
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ mapColors }) => ({
  tile: { overflow: 'hidden', borderRadius: radii.tile, backgroundColor: mapColors.land },
}));
