import { Circle, Polyline } from 'react-native-svg';

import { fitToThumbnail, formatSvgPoints, MapThumbnail } from '@/components/map/map-thumbnail';
import { IconTile } from '@/components/ui';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { TripRead } from '@/types/api';

const ROUTE_SIZE = 50;
/** Keeps GPS drift from filling the tile as if it were a route. */
const MAX_ZOOM = 15;

/** The shape of a trip's route with a dot at its start, or a lock if the user may not see it. */
export function RouteOutline({ trip, size }: { trip: TripRead; size: number }) {
  const { tones } = useAppTheme();
  if (trip.locked) return <IconTile icon="lock-closed-outline" tone="grey" size={size} />;

  const points = fitToThumbnail(trip.outline, ROUTE_SIZE, MAX_ZOOM);
  const start = points.at(0);
  return (
    <MapThumbnail size={size}>
      <Polyline
        points={formatSvgPoints(points)}
        fill="none"
        stroke={tones.green.text}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {start && <Circle cx={start.x} cy={start.y} r={3.5} fill={tones.green.fill} />}
    </MapThumbnail>
  );
}
