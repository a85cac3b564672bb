import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import { projectToScreen } from '@/components/map/projection';
import { applyOpacity, fontFamilies } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { MapViewport } from '@/types/map';

import { buildFeaturePaths, cityOrigin, districts } from './demo-city';
import { getPathScale, PathGroup } from './svg-geometry';

const MIN_DISTRICT_LABEL_ZOOM = 11.2;
const CASING_WIDTH = 1.5;
const MIN_CASED_ROAD_WIDTH = 1.8;

const areas = (['industrial', 'park', 'water'] as const).flatMap((kind) =>
  buildFeaturePaths(kind).map((path) => ({ kind, path })),
);

/** `baseWidth` is in points at the zoom where the path scale is 1. */
const roadClasses = [
  { kind: 'minor', baseWidth: 2.2 },
  { kind: 'secondary', baseWidth: 4.6 },
  { kind: 'major', baseWidth: 6.8 },
  { kind: 'highway', baseWidth: 8.4 },
].map((road) => ({ ...road, path: buildFeaturePaths(road.kind).join('') }));

export function CityLayer({ viewport }: { viewport: MapViewport }): ReactElement {
  const { colors, mapColors } = useAppTheme();
  return (
    <>
      <PathGroup origin={cityOrigin} viewport={viewport}>
        {areas.map(({ kind, path }, index) => (
          <Path key={index} d={path} fill={mapColors[kind]} fillRule="evenodd" />
        ))}
        <Roads scale={getPathScale(viewport.zoom)} />
      </PathGroup>
      {viewport.zoom >= MIN_DISTRICT_LABEL_ZOOM &&
        districts.map(({ name, coordinate }) => (
          <Text
            key={name}
            {...projectToScreen(coordinate, viewport)}
            fill={colors.iconMuted}
            fontFamily={fontFamilies.semibold}
            fontSize={9.5}
            letterSpacing={1}
            textAnchor="middle"
          >
            {name.toUpperCase()}
          </Text>
        ))}
    </>
  );
}

function Roads({ scale }: { scale: number }): ReactElement[] {
  const { isDark, mapColors, tones } = useAppTheme();
  const highwayCasing = isDark ? mapColors.casing : applyOpacity(tones.amber.fill, 0.45);

  // Roads widen more slowly than the map scales, as they do on a tiled map.
  const roads = roadClasses.map(({ kind, path, baseWidth }) => ({
    key: kind,
    path,
    width: baseWidth * Math.sqrt(scale),
    color: kind === 'highway' ? mapColors.highway : mapColors.road,
  }));
  const casings = roads
    .filter(({ width }) => width >= MIN_CASED_ROAD_WIDTH)
    .map(({ key, path, width }) => ({
      key: `${key}-casing`,
      path,
      width: width + CASING_WIDTH,
      color: key === 'highway' ? highwayCasing : mapColors.casing,
    }));

  return [...casings, ...roads].map(({ key, path, width, color }) => (
    <Path key={key} d={path} fill="none" stroke={color} strokeWidth={width / scale} />
  ));
}
