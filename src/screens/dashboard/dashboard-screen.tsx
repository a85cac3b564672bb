import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryState, RoundButton, Screen, ScrollContent } from '@/components/ui';
import { useCurrentUser, usePermission } from '@/context/session';
import { useDashboard } from '@/hooks/use-dashboard';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { usePrefetchAssetLists } from '@/hooks/use-prefetch-asset-lists';

import { DashboardSkeleton } from './dashboard-skeleton';
import { Greeting } from './greeting';
import { WIDGETS_BY_ROLE } from './widgets-by-role';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const canViewPositions = usePermission('view_positions');
  const openScreen = useOpenScreen();
  const queryClient = useQueryClient();
  const query = useDashboard();
  usePrefetchAssetLists();

  // Some widgets have queries of their own.
  const refetchWidgets = () => queryClient.refetchQueries({ type: 'active' });

  const searchButton = canViewPositions && (
    <RoundButton
      icon="search-outline"
      label={t('dashboard.search')}
      onPress={() => openScreen('LiveMap', { focusSearch: true })}
    />
  );

  return (
    <Screen titleContent={<Greeting />} actions={searchButton}>
      <ScrollContent onRefresh={refetchWidgets}>
        <QueryState query={query} skeleton={<DashboardSkeleton />}>
          {(dashboard) =>
            WIDGETS_BY_ROLE[role].map((Widget, index) => (
              <Widget key={index} dashboard={dashboard} />
            ))
          }
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
