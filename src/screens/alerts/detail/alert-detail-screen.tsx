import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapDetailPanel } from '@/components/map/map-detail-panel';
import { MapHeader } from '@/components/map/map-header';
import { MapScreenSkeleton } from '@/components/map/map-screen-skeleton';
import { MissingDetailsBanner } from '@/components/map/missing-details-banner';
import { EmptyState, QueryState, Screen, ScrollContent, Skeleton } from '@/components/ui';
import { radii, sizes } from '@/constants/theme';
import { useAlert, useListedAlert } from '@/hooks/use-alerts';
import { useTopInset } from '@/hooks/use-top-inset';
import type { AlertDetail, AlertRead } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { hasErrorCode } from '@/utils/api-error';

import { AlertActions } from './alert-actions';
import { AlertFields } from './alert-fields';
import { AlertHeading, HEADING_HEIGHT } from './alert-heading';
import { AlertMap } from './alert-map';
import { ValueCard } from './value-card';

export function AlertDetailScreen({ route }: ScreenProps<'AlertDetail'>) {
  const { t } = useTranslation();
  const query = useAlert(route.params.alertId);
  const listedAlert = useListedAlert(route.params.alertId);
  const alert = query.data ?? listedAlert;
  const isNotFound = hasErrorCode(query.error, 'not_found');

  if (alert && !isNotFound) return <AlertContent alert={alert} query={query} />;
  if (query.isPending) return <MapScreenSkeleton />;

  return (
    <Screen title={t('alertDetail.title')}>
      <ScrollContent>
        {isNotFound ? (
          <EmptyState
            icon="notifications-off-outline"
            title={t('alertDetail.notFound.title')}
            message={t('alertDetail.notFound.message')}
          />
        ) : (
          <QueryState query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}

interface AlertContentProps {
  /** From a cached list until `query` has loaded. */
  alert: AlertRead | AlertDetail;
  query: UseQueryResult<AlertDetail>;
}

function AlertContent({ alert, query }: AlertContentProps) {
  const top = useTopInset();
  const [panelHeight, setPanelHeight] = useState(0);

  const footer = query.isLoadingError ? (
    <MissingDetailsBanner onRetry={() => void query.refetch()} />
  ) : (
    <QueryState query={query} skeleton={<Skeleton height={sizes.control} radius={radii.control} />}>
      {(detail) => <AlertActions alert={detail} />}
    </QueryState>
  );

  return (
    <View style={styles.screen}>
      <AlertMap alert={alert} trail={query.data?.trail} padding={{ top, bottom: panelHeight }} />
      <MapHeader />
      <MapDetailPanel
        collapsedContentHeight={HEADING_HEIGHT}
        footer={footer}
        onHeightChange={setPanelHeight}
      >
        <AlertHeading alert={alert} />
        <ValueCard alert={alert} />
        <AlertFields alert={alert} />
      </MapDetailPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
