import round from 'lodash/round';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDistanceM } from '@/components/map/distance';
import { getMetersPerPoint, offsetCoordinate } from '@/components/map/projection';
import type { Coordinate } from '@/types/map';

import type { Drawing, DrawingHandle } from './drawing';
import type { GeofenceFormProps } from './use-geofence-form';

/** Keeps the two handles of a new circle apart at any zoom. */
const INITIAL_RADIUS_POINTS = 70;

interface CircleState {
  center: Coordinate | null;
  radiusText: string;
}

function getEasternmostPoint(center: Coordinate, radiusM: number): Coordinate {
  return offsetCoordinate(center, { x: radiusM / getMetersPerPoint(center.lat, 0), y: 0 }, 0);
}

export function useCircleDrawing({ form, unitInputs }: GeofenceFormProps, color: string): Drawing {
  const { t } = useTranslation();
  const { field: centerField, fieldState } = useController({
    control: form.control,
    name: 'center',
  });
  const { field: radiusField } = useController({ control: form.control, name: 'radiusM' });
  const [undoStack, setUndoStack] = useState<CircleState[]>([]);
  const center = centerField.value;
  const radiusM = unitInputs.radius.parseText(radiusField.value);

  function setRadius(distanceM: number) {
    radiusField.onChange(unitInputs.radius.formatValue(round(distanceM, -1)));
  }

  function saveUndoState() {
    setUndoStack([{ center, radiusText: radiusField.value }, ...undoStack]);
  }

  function setCenter(coordinate: Coordinate, zoom: number) {
    saveUndoState();
    centerField.onChange(coordinate);
    if (radiusM === null) {
      setRadius(INITIAL_RADIUS_POINTS * getMetersPerPoint(coordinate.lat, zoom));
    }
  }

  /** Reverts the last tap or drag. */
  function undoChange() {
    const [previousState, ...earlierStates] = undoStack;
    centerField.onChange(previousState.center);
    radiusField.onChange(previousState.radiusText);
    setUndoStack(earlierStates);
  }

  const handles: DrawingHandle[] = [];
  if (center) {
    handles.push({
      id: 'center',
      coordinate: center,
      accessibilityLabel: t('geofenceEditor.handles.center'),
      isFilled: true,
      onDragStart: saveUndoState,
      onDrag: centerField.onChange,
    });
  }
  if (center && radiusM) {
    handles.push({
      id: 'radius',
      coordinate: getEasternmostPoint(center, radiusM),
      accessibilityLabel: t('geofenceEditor.handles.radius'),
      isFilled: false,
      onDragStart: saveUndoState,
      onDrag: (coordinate) => setRadius(getDistanceM(center, coordinate)),
    });
  }

  const circles = center && radiusM ? [{ id: 'drawing', center, radiusM, color }] : [];
  return {
    overlays: { circles, polygons: [], polylines: [] },
    handles,
    hint: t(center ? 'geofenceEditor.hints.dragRadius' : 'geofenceEditor.hints.placeCenter'),
    error: fieldState.error?.message,
    onMapPress: setCenter,
    onUndo: undoStack.length > 0 ? undoChange : undefined,
  };
}
