import { useTranslation } from 'react-i18next';

import { AlertRow } from '@/components/alerts/alert-row';
import { Card, CardGroup, EmptyState, KeyValueRow, SectionHeader } from '@/components/ui';
import { useFormatters } from '@/hooks/use-formatters';
import type { TripDetail } from '@/types/api';

import { TripSummary } from './trip-summary';

/** What a role without access to protected trips sees: the summary and the alerts. */
export function LockedTrip({ trip }: { trip: TripDetail }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <>
      <CardGroup>
        <EmptyState
          compact
          icon="lock-closed-outline"
          title={t('playback.locked.title')}
          message={t('playback.locked.message')}
        />
      </CardGroup>
      <Card>
        <TripSummary trip={trip} />
      </Card>
      <CardGroup>
        <KeyValueRow label={t('playback.markers.start')} value={formatDateTime(trip.start)} />
        {trip.end !== null && (
          <KeyValueRow label={t('playback.markers.stop')} value={formatDateTime(trip.end)} />
        )}
      </CardGroup>
      {trip.alerts.length > 0 && (
        <>
          <SectionHeader title={t('trips.alertCount', { count: trip.alertCount })} />
          <CardGroup>
            {trip.alerts.map((alert) => (
              <AlertRow key={alert.id} alert={alert} />
            ))}
          </CardGroup>
        </>
      )}
    </>
  );
}
