import type { ComponentType, Ref } from 'react';

export interface Coordinate {
  lat: number;
  lon: number;
}

/** Density-independent points from the top left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** The extent of the headers and sheets that cover each edge of the map. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** North is always up, and the world is `256 * 2 ** zoom` points wide. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

export interface MapViewport extends MapCamera, MapSize {}

export interface CameraUpdate extends MapCamera {
  durationMs: number;
}

export type MarkerIcon =
  | { kind: 'vehicle'; color: string; heading: number; hasHalo?: boolean }
  | { kind: 'cluster'; text: string }
  | { kind: 'badge'; color: string; text: string }
  | { kind: 'handle'; color: string; isFilled?: boolean };

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  icon: MarkerIcon;
  /** Text in a pill below the icon. */
  label?: string;
  accessibilityLabel: string;
  /** Interpolates to each new `coordinate` instead of jumping to it. */
  isAnimated?: boolean;
}

export interface MarkerPose {
  coordinate: Coordinate;
  heading?: number;
  label?: string;
}

export interface MapPolyline {
  id: string;
  coordinates: Coordinate[];
  color: string;
  width: number;
}

export interface MapCircle {
  id: string;
  center: Coordinate;
  radiusM: number;
  /** A `#RRGGBB` outline color; the fill is its tint. */
  color: string;
}

export interface MapPolygon {
  id: string;
  vertices: Coordinate[];
  /** A `#RRGGBB` outline color; the fill is its tint. */
  color: string;
}

export interface MapViewHandle {
  /** Overrides a marker's pose until the next call. Only that marker renders again. */
  moveMarker: (markerId: string, pose: MarkerPose) => void;
  getCoordinateAt: (point: ScreenPoint) => Promise<Coordinate>;
}

/** Stacking order from the bottom: circles and polygons, polylines in array order, markers. */
export interface MapOverlays {
  markers: MapMarker[];
  polylines: MapPolyline[];
  circles: MapCircle[];
  polygons: MapPolygon[];
}

export interface MapViewProps extends MapOverlays {
  ref?: Ref<MapViewHandle>;
  /** The view moves whenever this is a new object. `center` already includes the padding offset. */
  camera: CameraUpdate;
  size: MapSize;
  /** The provider's attribution stays inside the padded area. */
  padding: MapPadding;
  onPress?: (coordinate: Coordinate) => void;
  onMarkerPress?: (markerId: string) => void;
  /** The user started to pan or zoom. */
  onGestureStart: () => void;
  /** The camera stopped after a gesture or an update. */
  onCameraIdle: (camera: MapCamera) => void;
  onLoad: () => void;
  onError: (error: Error) => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
