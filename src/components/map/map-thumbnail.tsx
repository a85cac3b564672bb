import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii } from '@/constants/theme';
import { makeStyles, useAppTheme } from '@/hooks/use-app-theme';
import type { Coordinate, ScreenPoint } from '@/types/map';

import { projectToWorld } from './projection';

const VIEW_BOX = '-36 -36 72 72';
const GRID_PATH = range(-24, 36, 16)
  .map((offset) => `M${offset} -36V36M-36 ${offset}H36`)
  .join('');

function getExtent(values: number[]): { center: number; length: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, length: max - min };
}

/** Returns points around the origin that fit in `shapeSize`, enlarged no further than `maxZoom`. */
export function fitToThumbnail(
  coordinates: Coordinate[],
  shapeSize: number,
  maxZoom: number,
): ScreenPoint[] {
  const points = coordinates.map((coordinate) => projectToWorld(coordinate, maxZoom));
  const xExtent = getExtent(points.map(({ x }) => x));
  const yExtent = getExtent(points.map(({ y }) => y));
  const scale = shapeSize / Math.max(xExtent.length, yExtent.length, shapeSize);
  return points.map(({ x, y }) => ({
    x: (x - xExtent.center) * scale,
    y: (y - yExtent.center) * scale,
  }));
}

export function formatSvgPoints(points: ScreenPoint[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** A tile with a street grid. `children` are SVG elements in a 72-unit view around the origin. */
export function MapThumbnail({ size, children }: { size: number; children: ReactNode }) {
  const { mapColors } = useAppTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path d={GRID_PATH} stroke={mapColors.road} />
        {children}
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ mapColors }) => ({
  tile: { overflow: 'hidden', borderRadius: radii.tile, backgroundColor: mapColors.land },
}));
