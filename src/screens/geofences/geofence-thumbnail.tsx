import range from 'lodash/range';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';

import { AREA_STROKE_WIDTH, getAreaFillColor } from '@/components/map/overlay-styles';
import { projectToWorld } from '@/components/map/projection';
import { radii, type Tone } from '@/constants/theme';
import { makeStyles, useAppTheme } from '@/hooks/use-app-theme';
import type { Coordinate } from '@/types/map';

const THUMBNAIL_SIZE = 64;
const SHAPE_SIZE = 40;
const GRID_PATH = range(8, THUMBNAIL_SIZE, 16)
  .map((offset) => `M${offset} 0V${THUMBNAIL_SIZE}M0 ${offset}H${THUMBNAIL_SIZE}`)
  .join('');

/** Returns SVG points that are centered on the origin and fit in `SHAPE_SIZE`. */
function getPolygonPoints(vertices: Coordinate[]): string {
  const points = vertices.map((vertex) => projectToWorld(vertex, 0));
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = SHAPE_SIZE / Math.max(right - left, bottom - top);
  return points
    .map(({ x, y }) => `${(x - (left + right) / 2) * scale},${(y - (top + bottom) / 2) * scale}`)
    .join(' ');
}

interface GeofenceThumbnailProps {
  /** Null draws a circle. */
  vertices: Coordinate[] | null;
  tone: Tone;
}

export function GeofenceThumbnail({ vertices, tone }: GeofenceThumbnailProps) {
  const { mapColors, tones } = useAppTheme();
  const styles = useStyles();
  const color = tones[tone].fill;

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        <Path d={GRID_PATH} stroke={mapColors.road} />
        <G
          transform={`translate(${THUMBNAIL_SIZE / 2} ${THUMBNAIL_SIZE / 2})`}
          fill={getAreaFillColor(color)}
          stroke={color}
          strokeWidth={AREA_STROKE_WIDTH}
          strokeLinejoin="round"
        >
          {vertices ? (
            <Polygon points={getPolygonPoints(vertices)} />
          ) : (
            <Circle r={SHAPE_SIZE / 2} />
          )}
        </G>
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ mapColors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.tile, backgroundColor: mapColors.land },
}));
