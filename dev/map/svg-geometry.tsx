import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

import { projectToScreen, projectToWorld } from '@/components/map/projection';
import type { Coordinate, MapViewport } from '@/types/map';

/** Paths are built once at this zoom, relative to a nearby origin to keep float precision. */
const PATH_ZOOM = 14;

export function getPathScale(zoom: number): number {
  return 2 ** (zoom - PATH_ZOOM);
}

export function buildPath(coordinates: Coordinate[], origin: Coordinate): string {
  const originPoint = projectToWorld(origin, PATH_ZOOM);
  const points = coordinates.map((coordinate) => {
    const { x, y } = projectToWorld(coordinate, PATH_ZOOM);
    return `${(x - originPoint.x).toFixed(2)} ${(y - originPoint.y).toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}

interface PathGroupProps {
  origin: Coordinate;
  viewport: MapViewport;
  children: ReactNode;
}

/** Places paths from `buildPath` in `viewport`. Divide their stroke widths by `getPathScale`. */
export function PathGroup({ origin, viewport, children }: PathGroupProps): ReactElement {
  const { x, y } = projectToScreen(origin, viewport);
  return (
    <G
      transform={`translate(${x} ${y}) scale(${getPathScale(viewport.zoom)})`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </G>
  );
}
