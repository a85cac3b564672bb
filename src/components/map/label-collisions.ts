import type { MapMarker, MapViewport, ScreenPoint } from '@/types/map';

import { projectToScreen } from './projection';

const LABEL_CENTER_OFFSET = 30;
/** Minimum distances from a label's center, for a label of typical width. */
const ICON_CLEARANCE = { x: 44, y: 22 };
const LABEL_CLEARANCE = { x: 62, y: 20 };

/** Removes each label that another marker's icon or an earlier label would cover. */
export function removeCollidingLabels(markers: MapMarker[], viewport: MapViewport): MapMarker[] {
  const iconCenters = markers.map(({ coordinate }) => projectToScreen(coordinate, viewport));
  const labelCenters: ScreenPoint[] = [];

  return markers.map((marker, index) => {
    if (marker.label === undefined) return marker;
    const center = { x: iconCenters[index].x, y: iconCenters[index].y + LABEL_CENTER_OFFSET };
    const isCovered =
      hasNeighbor(center, iconCenters, ICON_CLEARANCE) ||
      hasNeighbor(center, labelCenters, LABEL_CLEARANCE);
    if (isCovered) return { ...marker, label: undefined };
    labelCenters.push(center);
    return marker;
  });
}

function hasNeighbor(center: ScreenPoint, points: ScreenPoint[], clearance: ScreenPoint): boolean {
  return points.some(
    ({ x, y }) => Math.abs(x - center.x) < clearance.x && Math.abs(y - center.y) < clearance.y,
  );
}
