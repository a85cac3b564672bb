import { memo, type ReactElement } from 'react';
import { Circle, Polygon, Polyline, type PolygonProps } from 'react-native-yamap-plus';

import type { MapOverlays } from '@/types/map';

import { AREA_STROKE_WIDTH, getAreaFillColor } from '../overlay-styles';

const AREA_Z_INDEX = 1;

/** No shape sets `handled`, so a tap on one also reaches the map. */
export const YandexShapes = memo(function YandexShapes({
  circles,
  polygons,
  polylines,
}: Omit<MapOverlays, 'markers'>): ReactElement {
  return (
    <>
      {circles.map(({ id, center, radiusM, color }) => (
        <Circle key={id} center={center} radius={radiusM} {...getAreaStyle(color)} />
      ))}
      {polygons.map(({ id, vertices, color }) => (
        <Polygon key={id} points={vertices} {...getAreaStyle(color)} />
      ))}
      {polylines.map(({ id, coordinates, color, width }, index) => (
        <Polyline
          key={id}
          points={coordinates}
          strokeColor={color}
          strokeWidth={width}
          zIndex={AREA_Z_INDEX + 1 + index}
        />
      ))}
    </>
  );
});

function getAreaStyle(
  color: string,
): Pick<PolygonProps, 'strokeColor' | 'strokeWidth' | 'fillColor' | 'zIndex'> {
  return {
    strokeColor: color,
    strokeWidth: AREA_STROKE_WIDTH,
    fillColor: getAreaFillColor(color),
    zIndex: AREA_Z_INDEX,
  };
}
