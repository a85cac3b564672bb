import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import type { TripRead } from '@/types/api';

/** Renders nothing for an ordinary finished trip. */
export function TripStatePill({ trip }: { trip: TripRead }) {
  const { t } = useTranslation();
  if (trip.protected) {
    return <Pill label={t('trips.protected')} tone="brand" icon="shield-checkmark" />;
  }
  return trip.end ? null : <Pill label={t('trips.running')} tone="green" hasDot />;
}
