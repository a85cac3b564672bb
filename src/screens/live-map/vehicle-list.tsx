import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePositionSelector } from '@/hooks/use-positions';

import type { FleetFilter } from './use-fleet-filter';
import { useStatusOrder } from './use-status-order';
import { VehicleRow } from './vehicle-row';

interface VehicleListProps {
  /** False while the positions come from the offline cache. */
  isFetched: boolean;
  filter: FleetFilter;
  onSelect: (vehicleId: string) => void;
}

/** Subscribes to the matching ids only. Each row subscribes to its own position. */
export function VehicleList({ isFetched, filter, onSelect }: VehicleListProps) {
  const { t } = useTranslation();
  const matchingIds = usePositionSelector((positions) =>
    filter.filterPositions(positions).map(({ vehicleId }) => vehicleId),
  );
  // The list is sorted again on each visit, and once fresh data replaces the offline cache.
  const vehicleIds = useStatusOrder(matchingIds, `${useIsFocused()}:${isFetched}`);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxxl;
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const renderRow = useCallback(
    ({ item }: { item: string }) => <VehicleRow vehicleId={item} onSelect={onSelect} />,
    [onSelect],
  );

  return (
    <FlashList
      data={vehicleIds}
      keyExtractor={(vehicleId) => vehicleId}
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
