import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Screen, SkeletonCards } from '@/components/ui';
import { usePermission } from '@/context/session';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { useProtectedTrips } from '@/hooks/use-trips';

import { ProtectedTripCard } from './protected-trip-card';

function NoProtectedTrips() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const canProtect = usePermission('protect_trips');
  const action = { label: t('protectedTrips.empty.action'), onPress: () => openScreen('Trips') };

  return (
    <EmptyState
      icon="shield-checkmark-outline"
      title={t('protectedTrips.empty.title')}
      message={t(`protectedTrips.empty.${canProtect ? 'managerMessage' : 'message'}`)}
      action={canProtect ? action : undefined}
    />
  );
}

export function ProtectedTripsScreen() {
  const { t } = useTranslation();
  const query = useProtectedTrips();

  return (
    <Screen title={t('protectedTrips.title')} subtitle={t('protectedTrips.subtitle')}>
      <PagedList
        query={query}
        data={query.data ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProtectedTripCard trip={item} />}
        skeleton={<SkeletonCards />}
        empty={<NoProtectedTrips />}
      />
    </Screen>
  );
}
