import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { projectToWorld, unprojectFromWorld } from '@/components/map/projection';
import type { MapOverlays, MapSize, MapViewport, ScreenPoint } from '@/types/map';

import { CityLayer } from './city-layer';
import { ShapeLayer } from './shape-layer';

const GRID_SIZE = 256;

type Shapes = Omit<MapOverlays, 'markers'>;

/** Draws around the nearest grid point and translates the result, so a pan rarely redraws. */
export function MapCanvas({
  viewport,
  ...shapes
}: Shapes & { viewport: MapViewport }): ReactElement {
  const center = projectToWorld(viewport.center, viewport.zoom);
  const x = Math.round(center.x / GRID_SIZE) * GRID_SIZE;
  const y = Math.round(center.y / GRID_SIZE) * GRID_SIZE;
  const size = { width: viewport.width + GRID_SIZE, height: viewport.height + GRID_SIZE };
  const transform = [{ translateX: x - center.x }, { translateY: y - center.y }];

  return (
    <View aria-hidden style={[styles.canvas, size, { transform }]}>
      <Drawing {...shapes} {...size} x={x} y={y} zoom={viewport.zoom} />
    </View>
  );
}

const Drawing = memo(function Drawing({
  x,
  y,
  zoom,
  width,
  height,
  ...shapes
}: Shapes & MapSize & ScreenPoint & { zoom: number }): ReactElement {
  const viewport = { center: unprojectFromWorld({ x, y }, zoom), zoom, width, height };
  return (
    <Svg width={width} height={height}>
      <CityLayer viewport={viewport} />
      <ShapeLayer {...shapes} viewport={viewport} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    left: -GRID_SIZE / 2,
    top: -GRID_SIZE / 2,
    pointerEvents: 'none',
  },
});
