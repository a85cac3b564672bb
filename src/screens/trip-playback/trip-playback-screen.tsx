import { useTranslation } from 'react-i18next';

import { MapScreenSkeleton } from '@/components/map/map-screen-skeleton';
import { EmptyState, QueryState, Screen, ScrollContent } from '@/components/ui';
import { usePermission } from '@/context/session';
import { useTrip } from '@/hooks/use-trips';
import type { ScreenProps } from '@/types/navigation';
import { hasErrorCode } from '@/utils/api-error';

import { LockedTrip } from './locked-trip';
import { TripPlayer } from './trip-player';

export function TripPlaybackScreen({ route }: ScreenProps<'TripPlayback'>) {
  const { t } = useTranslation();
  const { tripId, at } = route.params;
  const canViewHistory = usePermission('view_trips');
  const query = useTrip(tripId);
  const trip = query.data;
  // Data from before a 404 is no longer the user's to see.
  const isNotFound = hasErrorCode(query.error, 'not_found');

  if (query.isPending) return <MapScreenSkeleton />;
  if (trip && !trip.locked && !isNotFound) {
    return <TripPlayer key={`${tripId}:${at}`} query={query} trip={trip} initialTime={at} />;
  }

  return (
    <Screen title={t('playback.title')}>
      <ScrollContent onRefresh={query.refetch}>
        {isNotFound ? (
          <EmptyState
            icon="trail-sign-outline"
            title={t('playback.notFound.title')}
            message={t(canViewHistory ? 'errors.not_found' : 'playback.notFound.currentOnly')}
          />
        ) : (
          <QueryState query={query}>{(lockedTrip) => <LockedTrip trip={lockedTrip} />}</QueryState>
        )}
      </ScrollContent>
    </Screen>
  );
}
