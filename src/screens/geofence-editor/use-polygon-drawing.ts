import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AREA_STROKE_WIDTH } from '@/components/map/overlay-styles';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { Coordinate, MapPolyline } from '@/types/map';

import type { Drawing } from './drawing';
import { findCrossingEdges, MAX_VERTEX_COUNT, MIN_VERTEX_COUNT } from './polygon';
import type { GeofenceFormProps } from './use-geofence-form';

const CROSSING_EDGE_WIDTH = 5;

export function usePolygonDrawing({ form }: GeofenceFormProps, color: string): Drawing {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { field, fieldState } = useController({ control: form.control, name: 'vertices' });
  const { value: vertices, onChange: setVertices } = field;
  const undoStackRef = useRef<Coordinate[][]>([]);
  const vertexCount = vertices.length;
  const crossingEdges = findCrossingEdges(vertices);

  function saveUndoState() {
    undoStackRef.current.push(vertices);
  }

  function addVertex(coordinate: Coordinate) {
    if (vertexCount === MAX_VERTEX_COUNT) return;
    saveUndoState();
    setVertices([...vertices, coordinate]);
  }

  function moveVertex(movedIndex: number, coordinate: Coordinate) {
    setVertices(vertices.map((vertex, index) => (index === movedIndex ? coordinate : vertex)));
  }

  /** Reverts the last tap or drag. Without one, it removes a saved polygon's last vertex. */
  function undoChange() {
    setVertices(undoStackRef.current.pop() ?? vertices.slice(0, -1));
  }

  function getHint() {
    if (vertexCount === 0) return t('geofenceEditor.hints.addFirstVertex');
    const hintName = vertexCount === MAX_VERTEX_COUNT ? 'maxVertexCount' : 'addVertex';
    return t(`geofenceEditor.hints.${hintName}`, { count: vertexCount });
  }

  function getPolylines(): MapPolyline[] {
    if (vertexCount < MIN_VERTEX_COUNT) {
      return [{ id: 'first-edge', coordinates: vertices, color, width: AREA_STROKE_WIDTH }];
    }
    return crossingEdges.map((coordinates, index) => ({
      id: `crossing-edge-${index}`,
      coordinates,
      color: colors.danger,
      width: CROSSING_EDGE_WIDTH,
    }));
  }

  return {
    overlays: {
      circles: [],
      polygons: [{ id: 'drawing', vertices, color }],
      polylines: getPolylines(),
    },
    handles: vertices.map((vertex, index) => ({
      id: `vertex-${index}`,
      coordinate: vertex,
      accessibilityLabel: t('geofenceEditor.handles.vertex', { number: index + 1 }),
      isFilled: index === vertexCount - 1,
      onDragStart: saveUndoState,
      onDrag: (coordinate) => moveVertex(index, coordinate),
    })),
    hint: getHint(),
    error:
      crossingEdges.length > 0
        ? t('fieldErrors.polygon_self_intersects')
        : fieldState.error?.message,
    onMapPress: addVertex,
    onUndo: vertexCount > 0 ? undoChange : undefined,
  };
}
