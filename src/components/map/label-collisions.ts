import type { MapMarker, MapSize, MapViewport, ScreenPoint } from '@/types/map';

import { getLabelOffset, MAX_LABEL_WIDTH } from './marker-label-view';
import { projectToScreen } from './projection';

const ICON_SIZE = { width: 34, height: 34 };
const LABEL_HEIGHT = 20;
const LABEL_PADDING = 16;
const AVERAGE_CHARACTER_WIDTH = 6;

/** `x` and `y` are its center. */
type Rectangle = ScreenPoint & MapSize;

/** Removes each label that another marker's icon or an earlier label would cover. */
export function removeCollidingLabels(markers: MapMarker[], viewport: MapViewport): MapMarker[] {
  const iconCenters = markers.map(({ coordinate }) => projectToScreen(coordinate, viewport));
  const occupiedBounds: Rectangle[] = iconCenters.map((center) => ({ ...center, ...ICON_SIZE }));

  return markers.map((marker, index) => {
    if (marker.label === undefined) return marker;
    const labelBounds = {
      x: iconCenters[index].x,
      y: iconCenters[index].y + getLabelOffset(marker.icon) + LABEL_HEIGHT / 2,
      width: estimateLabelWidth(marker.label),
      height: LABEL_HEIGHT,
    };
    if (occupiedBounds.some((bounds) => areOverlapping(bounds, labelBounds))) {
      return { ...marker, label: undefined };
    }
    occupiedBounds.push(labelBounds);
    return marker;
  });
}

function estimateLabelWidth(label: string): number {
  return Math.min(label.length * AVERAGE_CHARACTER_WIDTH + LABEL_PADDING, MAX_LABEL_WIDTH);
}

function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}
