import type { Coordinate, MapOverlays } from '@/types/map';

export interface DrawingHandle {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  isFilled: boolean;
  onDragStart: () => void;
  onDrag: (coordinate: Coordinate) => void;
}

/** What the editor's map shows for one shape, and how that shape responds to the user. */
export interface Drawing {
  overlays: Omit<MapOverlays, 'markers'>;
  handles: DrawingHandle[];
  /** The next step, shown while there is no `error`. */
  hint: string;
  error: string | undefined;
  onMapPress: (coordinate: Coordinate, zoom: number) => void;
  /** Undefined when there is nothing to undo. */
  onUndo?: () => void;
}
