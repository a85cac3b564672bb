import { useTranslation } from 'react-i18next';

import { RouteOutline } from '@/components/trips/route-outline';
import { formatTripSubtitle, formatTripTitle } from '@/components/trips/trip-text';
import {
  CardGroup,
  EmptyState,
  ListRow,
  QueryState,
  SectionHeader,
  SkeletonGroup,
} from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { useProtectedTrips } from '@/hooks/use-trips';

const MAX_ROW_COUNT = 3;

export function ProtectedTripsWidget() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openScreen = useOpenScreen();
  const query = useProtectedTrips();
  const link = {
    label: t('ui.seeAll'),
    accessibilityLabel: t('protectedTrips.seeAll'),
    onPress: () => openScreen('ProtectedTrips'),
  };

  return (
    <>
      <SectionHeader
        title={t('protectedTrips.recent')}
        link={query.data?.length ? link : undefined}
      />
      <QueryState
        compact
        hasBanner={false}
        query={query}
        skeleton={<SkeletonGroup count={MAX_ROW_COUNT} />}
        isEmpty={(trips) => trips.length === 0}
        empty={
          <CardGroup>
            <EmptyState
              compact
              icon="shield-checkmark-outline"
              title={t('protectedTrips.empty.title')}
              message={t('protectedTrips.empty.message')}
            />
          </CardGroup>
        }
      >
        {(trips) => (
          <CardGroup>
            {trips.slice(0, MAX_ROW_COUNT).map((trip) => (
              <ListRow
                key={trip.id}
                title={trip.protection?.reason ?? formatTripTitle(trip, formatters)}
                subtitle={formatTripSubtitle(trip, formatters)}
                left={<RouteOutline trip={trip} size={sizes.tile} />}
                onPress={() => openScreen('TripPlayback', { tripId: trip.id })}
              />
            ))}
          </CardGroup>
        )}
      </QueryState>
    </>
  );
}
