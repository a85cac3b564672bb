import { applyOpacity, darkTheme, lightTheme } from '@/constants/theme';
import type { Coordinate, MapPolyline, MarkerIcon } from '@/types/map';

export const AREA_STROKE_WIDTH = 2;
const AREA_FILL_OPACITY = 0.16;
const TRAIL_WIDTH = 5;
const TRAIL_CASING_WIDTH = 8;

/** Trails and marker rings have the same colors on the light and the dark map. */
export const CASING_COLOR = lightTheme.colors.surface;
const TRAIL_COLOR = darkTheme.colors.primary;

export function getAreaFillColor(strokeColor: string): string {
  return applyOpacity(strokeColor, AREA_FILL_OPACITY);
}

/** Returns the path that a vehicle drove as a line on its casing. */
export function createTrailPolylines(coordinates: Coordinate[]): MapPolyline[] {
  return [
    { id: 'trail-casing', coordinates, color: CASING_COLOR, width: TRAIL_CASING_WIDTH },
    { id: 'trail', coordinates, color: TRAIL_COLOR, width: TRAIL_WIDTH },
  ];
}

const MARKER_Z_INDEXES = { badge: 1, vehicle: 2, cluster: 3, handle: 4, vehicleWithHalo: 5 };

export function getMarkerZIndex(icon: MarkerIcon): number {
  return icon.kind === 'vehicle' && icon.hasHalo
    ? MARKER_Z_INDEXES.vehicleWithHalo
    : MARKER_Z_INDEXES[icon.kind];
}
