import { useQuery } from '@tanstack/react-query';

import { usePermission } from '@/context/session';
import { listGeofences } from '@/services/endpoints/geofences';

export function useGeofences() {
  return useQuery({
    queryKey: ['geofences'],
    queryFn: ({ signal }) => listGeofences(signal),
    enabled: usePermission('view_geofences'),
    meta: { resources: ['geofences'] },
  });
}
