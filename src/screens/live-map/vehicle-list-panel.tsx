import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
import { useSocketStatus } from '@/hooks/use-socket';
import type { LatestPosition } from '@/types/api';

import type { FleetFilter } from './use-fleet-filter';
import { useStatusOrder } from './use-status-order';
import { VehicleRow } from './vehicle-row';

export const COLLAPSED_LIST_HEIGHT = 146;
export const LIST_SNAP_INDEXES = { collapsed: 0, half: 1, expanded: 2 };
// Not 100%: the library ignores an initial position of 0 and leaves the sheet off the screen.
const SNAP_POINTS = [COLLAPSED_LIST_HEIGHT, '60%', '99%'];
const CONNECTION_TONES = { connected: 'green', connecting: 'amber', disconnected: 'grey' } as const;

interface VehicleListPanelProps {
  query: UseQueryResult<LatestPosition[]>;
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
  // The error and empty states do not fit the collapsed panel.
  const hasMessage = query.data ? filter.positions.length === 0 : query.errorUpdateCount > 0;
  const messageSnapIndex = LIST_SNAP_INDEXES[useIsShortScreen() ? 'expanded' : 'half'];

  useHardwareBack(snapIndex !== LIST_SNAP_INDEXES.collapsed, () =>
    onSnapIndexChange(LIST_SNAP_INDEXES.collapsed),
  );

  return (
    <>
      <MapPanel
        index={hasMessage ? Math.max(snapIndex, messageSnapIndex) : snapIndex}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        animateOnMount={false}
        topInset={topInset}
        onChange={hasMessage ? undefined : onSnapIndexChange}
      >
        <View style={styles.content}>
          {query.data && <ListTitle filter={filter} />}
          <QueryState
            compact
            query={query}
            skeleton={<SkeletonRows />}
            isEmpty={(positions) => positions.length === 0}
            empty={<EmptyFleet />}
          >
            {() => <VehicleList query={query} filter={filter} onSelect={onSelect} />}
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
  const count = filter.positions.length;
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

type VehicleListProps = Pick<VehicleListPanelProps, 'query' | 'filter' | 'onSelect'>;

function VehicleList({ query, filter, onSelect }: VehicleListProps) {
  const { t } = useTranslation();
  // The list is sorted again on each visit, and once fresh data replaces the offline cache.
  const orderResetKey = `${useIsFocused()}:${query.isFetchedAfterMount}`;
  const positions = useStatusOrder(filter.positions, query.data ?? [], orderResetKey);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxxl;
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const renderRow = useCallback(
    ({ item }: { item: LatestPosition }) => <VehicleRow position={item} onSelect={onSelect} />,
    [onSelect],
  );

  return (
    <FlashList
      data={positions}
      keyExtractor={({ vehicleId }) => vehicleId}
      renderItem={renderRow}
      renderScrollComponent={renderScrollComponent}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      ListEmptyComponent={
        <EmptyState
          compact
          icon="search-outline"
          title={t('ui.noMatches')}
          message={t('liveMap.noMatches.message')}
          action={{ label: t('liveMap.noMatches.action'), onPress: filter.clearFilters }}
        />
      }
    />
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
