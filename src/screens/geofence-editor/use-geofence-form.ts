import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormatters } from '@/hooks/use-formatters';
import { i18n } from '@/i18n';
import type {
  GeofenceCreate,
  GeofenceEvent,
  GeofenceRead,
  GeofenceShape,
  GeofenceType,
} from '@/types/api';
import type { Coordinate } from '@/types/map';

import { findCrossingEdges, MIN_VERTEX_COUNT } from './polygon';
import { createUnitInputs, type UnitInputs } from './unit-inputs';

export const DEFAULT_EVENTS_BY_TYPE: Record<GeofenceType, GeofenceEvent[]> = {
  allowed: ['exit'],
  restricted: ['enter'],
  speed: ['speeding'],
  alert: ['enter', 'exit'],
};
const DEFAULT_TYPE = 'alert';

/**
 * Holds both shapes, so that switching between them loses neither. The names are the API's, so that
 * a server error finds its field, but `radiusM` and `speedLimitKmh` are text in the user's units.
 */
interface GeofenceValues {
  name: string;
  type: GeofenceType;
  shape: GeofenceShape;
  center: Coordinate | null;
  radiusM: string;
  vertices: Coordinate[];
  speedLimitKmh: string;
  notifyOn: GeofenceEvent[];
}

function buildRequest(values: GeofenceValues, { radius, speedLimit }: UnitInputs): GeofenceCreate {
  const isCircle = values.shape === 'circle';
  return {
    ...values,
    name: values.name.trim(),
    center: isCircle ? values.center : null,
    radiusM: isCircle ? radius.parseText(values.radiusM) : null,
    vertices: isCircle ? null : values.vertices,
    speedLimitKmh: values.type === 'speed' ? speedLimit.parseText(values.speedLimitKmh) : null,
  };
}

function createGeofenceSchema(unitInputs: UnitInputs) {
  return z
    .custom<GeofenceValues>()
    .transform((values) => buildRequest(values, unitInputs))
    .superRefine(({ name, type, shape, center, radiusM, vertices, speedLimitKmh }, context) => {
      const addError = (field: keyof GeofenceValues, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });

      if (!name) {
        addError('name', i18n.t('geofenceEditor.errors.nameRequired'));
      }
      if (type === 'speed' && !speedLimitKmh) {
        addError('speedLimitKmh', unitInputs.speedLimit.errorMessage);
      }
      if (shape === 'circle' && !center) {
        addError('center', i18n.t('geofenceEditor.errors.centerRequired'));
      }
      if (center && !radiusM) {
        addError('radiusM', unitInputs.radius.errorMessage);
      }
      if (vertices && vertices.length < MIN_VERTEX_COUNT) {
        const count = MIN_VERTEX_COUNT;
        addError('vertices', i18n.t('geofenceEditor.errors.tooFewVertices', { count }));
      }
      if (vertices && findCrossingEdges(vertices).length > 0) {
        addError('vertices', i18n.t('fieldErrors.polygon_self_intersects'));
      }
    });
}

export type GeofenceFormProps = ReturnType<typeof useGeofenceForm>;

export function useGeofenceForm(geofence: GeofenceRead | undefined) {
  const { distanceUnit } = useFormatters();
  const unitInputs = useMemo(
    () => createUnitInputs(distanceUnit, geofence),
    [distanceUnit, geofence],
  );
  const form = useForm<GeofenceValues, unknown, GeofenceCreate>({
    resolver: zodResolver(createGeofenceSchema(unitInputs)),
    defaultValues: {
      name: geofence?.name ?? '',
      type: geofence?.type ?? DEFAULT_TYPE,
      shape: geofence?.shape ?? 'circle',
      center: geofence?.center ?? null,
      radiusM: unitInputs.radius.initialText,
      vertices: geofence?.vertices ?? [],
      speedLimitKmh: unitInputs.speedLimit.initialText,
      notifyOn: geofence?.notifyOn ?? DEFAULT_EVENTS_BY_TYPE[DEFAULT_TYPE],
    },
  });
  return { form, unitInputs };
}
