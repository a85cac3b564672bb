import { Circle, G, Polygon } from 'react-native-svg';

import { MAX_ZOOM } from '@/components/map/camera';
import { fitToThumbnail, formatSvgPoints, MapThumbnail } from '@/components/map/map-thumbnail';
import { AREA_STROKE_WIDTH, getAreaFillColor } from '@/components/map/overlay-styles';
import { sizes, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import type { Coordinate } from '@/types/map';

const THUMBNAIL_SIZE = 64;
const SHAPE_SIZE = 45;

interface GeofenceThumbnailProps {
  /** Null draws a circle. */
  vertices: Coordinate[] | null;
  tone: Tone;
}

export function GeofenceThumbnail({ vertices, tone }: GeofenceThumbnailProps) {
  const { tones } = useAppTheme();
  const size = useIsNarrowScreen() ? sizes.tile : THUMBNAIL_SIZE;
  const color = tones[tone].fill;

  return (
    <MapThumbnail size={size}>
      <G
        fill={getAreaFillColor(color)}
        stroke={color}
        strokeWidth={AREA_STROKE_WIDTH}
        strokeLinejoin="round"
      >
        {vertices ? (
          <Polygon points={formatSvgPoints(fitToThumbnail(vertices, SHAPE_SIZE, MAX_ZOOM))} />
        ) : (
          <Circle r={SHAPE_SIZE / 2} />
        )}
      </G>
    </MapThumbnail>
  );
}
