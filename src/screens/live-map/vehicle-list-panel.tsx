import type { UseQueryResult } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Dot,
  EmptyState,
  MapPanel,
  QueryState,
  SkeletonRows,
  Text,
  TextLink,
} from '@/components/ui';
import { applyOpacity, spacing } from '@/constants/theme';
import { usePermission } from '@/context/session';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { usePositionSelector } from '@/hooks/use-positions';
import { useSocketStatus } from '@/hooks/use-socket';

import type { FleetFilter } from './use-fleet-filter';
import { VehicleList } from './vehicle-list';

export const COLLAPSED_LIST_HEIGHT = 146;
export const LIST_SNAP_INDEXES = { collapsed: 0, half: 1, expanded: 2 };
// Not 100%: the library ignores an initial position of 0 and leaves the sheet off the screen.
const SNAP_POINTS = [COLLAPSED_LIST_HEIGHT, '60%', '99%'];
const CONNECTION_TONES = { connected: 'green', connecting: 'amber', disconnected: 'grey' } as const;

interface VehicleListPanelProps {
  /** Its `data` is the number of vehicles. */
  query: UseQueryResult<number>;
  filter: FleetFilter;
  snapIndex: number;
  topInset: number;
  onSnapIndexChange: (snapIndex: number) => void;
  onSelect: (vehicleId: string) => void;
}

export function VehicleListPanel({
  query,
  filter,
  snapIndex,
  topInset,
  onSnapIndexChange,
  onSelect,
}: VehicleListPanelProps) {
  const { surface } = useAppTheme().colors;
  // The library ignores a new `index` until its mount animation has ended.
  const [hasOpened, setHasOpened] = useState(false);
  const hasMatches = usePositionSelector(
    (positions) => filter.filterPositions(positions).length > 0,
  );
  const isLoaded = query.data !== undefined;
  // The error and empty states do not fit the collapsed panel.
  const hasMessage = isLoaded ? !hasMatches : query.errorUpdateCount > 0;
  const messageSnapIndex = LIST_SNAP_INDEXES[useIsShortScreen() ? 'expanded' : 'half'];
  const targetSnapIndex = hasMessage ? Math.max(snapIndex, messageSnapIndex) : snapIndex;

  useHardwareBack(snapIndex !== LIST_SNAP_INDEXES.collapsed, () =>
    onSnapIndexChange(LIST_SNAP_INDEXES.collapsed),
  );

  function handleChange(index: number): void {
    if (!hasOpened) setHasOpened(true);
    else if (!hasMessage) onSnapIndexChange(index);
  }

  return (
    <>
      <MapPanel
        index={hasOpened ? targetSnapIndex : LIST_SNAP_INDEXES.collapsed}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        topInset={topInset}
        onChange={handleChange}
      >
        <View style={styles.content}>
          {isLoaded && <ListTitle filter={filter} />}
          <QueryState
            compact
            query={query}
            skeleton={<SkeletonRows />}
            isEmpty={(vehicleCount) => vehicleCount === 0}
            empty={<EmptyFleet />}
          >
            {() => (
              <VehicleList
                isFetched={query.isFetchedAfterMount}
                filter={filter}
                onSelect={onSelect}
              />
            )}
          </QueryState>
        </View>
      </MapPanel>
      <LinearGradient colors={[applyOpacity(surface, 0), surface, surface]} style={styles.fade} />
    </>
  );
}

function ListTitle({ filter }: { filter: FleetFilter }) {
  const { t } = useTranslation();
  const socketStatus = useSocketStatus();
  const count = usePositionSelector((positions) => filter.filterPositions(positions).length) ?? 0;
  const titleKey = filter.vehicleIds ? 'liveMap.clusterCount' : 'liveMap.vehicleCount';

  return (
    <View style={styles.titleRow}>
      <Text role="heading" variant="section" style={styles.title}>
        {t(titleKey, { count })}
      </Text>
      {filter.vehicleIds ? (
        <TextLink label={t('liveMap.showAll')} onPress={filter.clearFilters} />
      ) : (
        <>
          <Dot tone={CONNECTION_TONES[socketStatus]} />
          <Text variant="secondary">{t(`liveMap.connection.${socketStatus}`)}</Text>
        </>
      )}
    </View>
  );
}

function EmptyFleet() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const canEditAssets = usePermission('edit_assets');
  const action = { label: t('liveMap.empty.action'), onPress: () => openScreen('Assets') };

  return (
    <EmptyState
      compact
      icon="car-outline"
      title={t(canEditAssets ? 'liveMap.empty.title' : 'liveMap.empty.readOnlyTitle')}
      message={t('liveMap.empty.message')}
      action={canEditAssets ? action : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.xl },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: 2,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, fontSize: 17 },
  // Rows fade out before they pass behind the tab bar's raised button.
  fade: { position: 'absolute', bottom: -1, width: '100%', height: 38, pointerEvents: 'none' },
});
