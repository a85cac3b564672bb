import { useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { AppMap } from '@/components/map/app-map';
import { projectToScreen } from '@/components/map/projection';
import { GEOFENCE_TYPE_TONES } from '@/constants/geofence-type';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { Coordinate, MapMarker, MapViewHandle, ScreenPoint } from '@/types/map';

import { DragTarget } from './drag-target';
import type { DrawingHandle } from './drawing';
import { DrawingToolbar } from './drawing-toolbar';
import { useCircleDrawing } from './use-circle-drawing';
import type { EditorCamera } from './use-editor-camera';
import type { GeofenceFormProps } from './use-geofence-form';
import { useNearbyOverlays } from './use-nearby-overlays';
import { usePolygonDrawing } from './use-polygon-drawing';

function buildHandleMarker(handle: DrawingHandle, color: string): MapMarker {
  const { id, coordinate, accessibilityLabel, isFilled } = handle;
  return { id, coordinate, accessibilityLabel, icon: { kind: 'handle', color, isFilled } };
}

interface DrawingMapProps extends GeofenceFormProps {
  geofenceId: string | undefined;
  camera: EditorCamera;
}

export function DrawingMap({ geofenceId, camera, ...formProps }: DrawingMapProps) {
  const { tones } = useAppTheme();
  const mapRef = useRef<MapViewHandle>(null);
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const { target, padding, viewport, setViewport, stopFitting } = camera;
  const nearbyOverlays = useNearbyOverlays(geofenceId, viewport?.center);

  const { control } = formProps.form;
  const { field: shapeField } = useController({ control, name: 'shape' });
  const type = useWatch({ control, name: 'type' });
  const color = tones[GEOFENCE_TYPE_TONES[type]].fill;
  const circleDrawing = useCircleDrawing(formProps, color);
  const polygonDrawing = usePolygonDrawing(formProps, color);
  const drawing = shapeField.value === 'circle' ? circleDrawing : polygonDrawing;

  function handleMapPress(coordinate: Coordinate) {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else if (viewport) {
      stopFitting();
      drawing.onMapPress(coordinate, viewport.zoom);
    }
  }

  // Stable callbacks let a drag render only its own target.
  const findHandle = (handleId: string) => drawing.handles.find(({ id }) => id === handleId);
  const handleDragStart = useLatestCallback((handleId: string) => {
    stopFitting();
    findHandle(handleId)?.onDragStart();
  });
  const handleDrag = useLatestCallback((handleId: string, point: ScreenPoint) => {
    void mapRef.current?.getCoordinateAt(point).then(findHandle(handleId)?.onDrag);
  });

  return (
    <>
      <AppMap
        ref={mapRef}
        target={target}
        padding={padding}
        circles={[...nearbyOverlays.circles, ...drawing.overlays.circles]}
        polygons={[...nearbyOverlays.polygons, ...drawing.overlays.polygons]}
        polylines={drawing.overlays.polylines}
        markers={drawing.handles.map((handle) => buildHandleMarker(handle, color))}
        onPress={handleMapPress}
        onViewportChange={setViewport}
        onAvailabilityChange={setIsMapAvailable}
      />
      {isMapAvailable &&
        viewport &&
        drawing.handles.map((handle) => (
          <DragTarget
            key={handle.id}
            id={handle.id}
            point={projectToScreen(handle.coordinate, viewport)}
            onDragStart={handleDragStart}
            onDrag={handleDrag}
          />
        ))}
      <DrawingToolbar
        shape={shapeField.value}
        drawing={drawing}
        isMapAvailable={isMapAvailable}
        onShapeChange={shapeField.onChange}
      />
    </>
  );
}
