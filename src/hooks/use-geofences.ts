import { useMutation, useQuery } from '@tanstack/react-query';

import { usePermission } from '@/context/session';
import {
  createGeofence,
  deleteGeofence,
  listGeofences,
  updateGeofence,
} from '@/services/endpoints/geofences';
import type { GeofenceCreate } from '@/types/api';

import { useApiMutation } from './use-api-mutation';
import { useInvalidateResources } from './use-invalidate-resources';

export function useGeofences({ refetchIntervalMs }: { refetchIntervalMs?: number } = {}) {
  return useQuery({
    queryKey: ['geofences'],
    queryFn: ({ signal }) => listGeofences(signal),
    enabled: usePermission('view_geofences'),
    refetchInterval: refetchIntervalMs,
    meta: { resources: ['geofences'] },
  });
}

/** Creates a geofence if `geofenceId` is undefined. */
export function useSaveGeofence(geofenceId: string | undefined) {
  return useApiMutation({
    mutationFn: (request: GeofenceCreate) =>
      geofenceId ? updateGeofence(geofenceId, request) : createGeofence(request),
    onSuccess: useInvalidateResources('geofences'),
  });
}

export function useSetGeofenceActive() {
  return useMutation({
    mutationFn: ({ id, active }: { id: string; active: boolean }) => updateGeofence(id, { active }),
    // Mutations in one scope run in order, so the last of several quick taps wins.
    scope: { id: 'setGeofenceActive' },
    onSuccess: useInvalidateResources('geofences'),
  });
}

export function useDeleteGeofence() {
  return useApiMutation({
    action: 'delete',
    mutationFn: deleteGeofence,
    onSuccess: useInvalidateResources('geofences'),
  });
}
