import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MapDetailPanel } from '@/components/map/map-detail-panel';
import { MapHeader } from '@/components/map/map-header';
import { EmptyState, QueryState, Skeleton, SkeletonRow } from '@/components/ui';
import { radii, sizes } from '@/constants/theme';
import { useAlert, useListedAlert } from '@/hooks/use-alerts';
import { makeStyles } from '@/hooks/use-app-theme';
import { useTopInset } from '@/hooks/use-top-inset';
import type { ScreenProps } from '@/types/navigation';
import { hasErrorCode } from '@/utils/api-error';

import { AlertActions } from './alert-actions';
import { AlertMap } from './alert-map';
import { AlertFacts, AlertSummary, HEADING_HEIGHT } from './alert-summary';

const SUMMARY_SKELETON_HEIGHT = 200;
/** In a shorter window the panel scrolls, so the actions precede the facts to stay visible. */
const MIN_TALL_WINDOW_HEIGHT = 700;

export function AlertDetailScreen({ route }: ScreenProps<'AlertDetail'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useTopInset();
  const [panelHeight, setPanelHeight] = useState(0);
  const query = useAlert(route.params.alertId);
  const listedAlert = useListedAlert(route.params.alertId);
  const isNotFound = hasErrorCode(query.error, 'not_found');
  const alert = query.data ?? listedAlert;
  const { height, fontScale } = useWindowDimensions();
  const isTallWindow = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <View style={styles.screen}>
      {alert && !isNotFound && (
        <AlertMap alert={alert} trail={query.data?.trail} padding={{ top, bottom: panelHeight }} />
      )}
      <MapHeader />
      <MapDetailPanel collapsedContentHeight={HEADING_HEIGHT} onHeightChange={setPanelHeight}>
        {isNotFound ? (
          <EmptyState
            compact
            icon="notifications-off-outline"
            title={t('alertDetail.notFound.title')}
            message={t('alertDetail.notFound.message')}
          />
        ) : (
          <>
            {alert && <AlertSummary alert={alert} />}
            {alert && isTallWindow && <AlertFacts alert={alert} />}
            <QueryState compact query={query} skeleton={<DetailSkeleton hasSummary={!alert} />}>
              {(detail) => <AlertActions alert={detail} />}
            </QueryState>
            {alert && !isTallWindow && <AlertFacts alert={alert} />}
          </>
        )}
      </MapDetailPanel>
    </View>
  );
}

function DetailSkeleton({ hasSummary }: { hasSummary: boolean }) {
  return (
    <>
      {hasSummary && <SkeletonRow tileSize={HEADING_HEIGHT} />}
      {hasSummary && <Skeleton height={SUMMARY_SKELETON_HEIGHT} radius={radii.control} />}
      <Skeleton height={sizes.control} radius={radii.control} />
    </>
  );
}

const useStyles = makeStyles(({ mapColors }) => ({
  screen: { flex: 1, backgroundColor: mapColors.land },
}));
