import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapScreenSkeleton } from '@/components/map/map-screen-skeleton';
import { EmptyState, QueryState, Screen, ScrollContent } from '@/components/ui';
import { useGeofences } from '@/hooks/use-geofences';
import type { ScreenProps } from '@/types/navigation';

import { GeofenceEditor } from './geofence-editor';

function SavedGeofenceEditor({ geofenceId }: { geofenceId: string }) {
  const { t } = useTranslation();
  const query = useGeofences();
  const listedGeofence = query.data?.find(({ id }) => id === geofenceId);
  // The editor keeps the version that it opened, so that a refetch cannot discard the user's edits.
  const [geofence, setGeofence] = useState(listedGeofence);
  if (listedGeofence && !geofence) setGeofence(listedGeofence);

  if (geofence) return <GeofenceEditor geofence={geofence} />;
  if (query.isPending) return <MapScreenSkeleton />;
  return (
    <Screen title={t('geofenceEditor.title')}>
      <ScrollContent>
        <QueryState query={query}>
          {() => <EmptyState icon="shapes-outline" title={t('geofenceEditor.notFound')} />}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}

export function GeofenceEditorScreen({ route }: ScreenProps<'GeofenceEditor'>) {
  const geofenceId = route.params?.geofenceId;
  return geofenceId ? (
    <SavedGeofenceEditor key={geofenceId} geofenceId={geofenceId} />
  ) : (
    <GeofenceEditor />
  );
}
