import { useMemo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { AREA_STROKE_WIDTH, getAreaFillColor } from '@/components/map/overlay-styles';
import { getMetersPerPoint, projectToScreen } from '@/components/map/projection';
import type { Coordinate, MapOverlays, MapViewport } from '@/types/map';

import { buildPath, getPathScale, PathGroup } from './svg-geometry';

interface ShapeLayerProps extends Omit<MapOverlays, 'markers'> {
  viewport: MapViewport;
}

export function ShapeLayer({
  circles,
  polygons,
  polylines,
  viewport,
}: ShapeLayerProps): ReactElement {
  return (
    <>
      {circles.map(({ id, center, radiusM, color }) => {
        const { x, y } = projectToScreen(center, viewport);
        return (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={radiusM / getMetersPerPoint(center.lat, viewport.zoom)}
            fill={getAreaFillColor(color)}
            stroke={color}
            strokeWidth={AREA_STROKE_WIDTH}
          />
        );
      })}
      {polygons.map(({ id, vertices, color }) => (
        <ShapePath
          key={id}
          isClosed
          coordinates={vertices}
          color={color}
          width={AREA_STROKE_WIDTH}
          viewport={viewport}
        />
      ))}
      {polylines.map(({ id, ...polyline }) => (
        <ShapePath key={id} {...polyline} viewport={viewport} />
      ))}
    </>
  );
}

interface ShapePathProps {
  coordinates: Coordinate[];
  color: string;
  width: number;
  isClosed?: boolean;
  viewport: MapViewport;
}

function ShapePath({
  coordinates,
  color,
  width,
  isClosed,
  viewport,
}: ShapePathProps): ReactElement {
  const path = useMemo(() => buildPath(coordinates, coordinates[0]), [coordinates]);
  return (
    <PathGroup origin={coordinates[0]} viewport={viewport}>
      <Path
        d={isClosed ? `${path}Z` : path}
        fill={isClosed ? getAreaFillColor(color) : 'none'}
        stroke={color}
        strokeWidth={width / getPathScale(viewport.zoom)}
      />
    </PathGroup>
  );
}
