import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { BackButton, Chip, ChipRow, SearchField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { VEHICLE_STATUS_TONES, VEHICLE_STATUSES } from '@/constants/vehicle-status';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useIsTabScreen } from '@/hooks/use-is-tab-screen';
import { useTopInset } from '@/hooks/use-top-inset';
import type { VehicleStatus } from '@/types/api';
import type { TabParams } from '@/types/navigation';
import { formatNumber } from '@/utils/numbers';

import type { FleetFilter } from './use-fleet-filter';

const HEADER_CONTENT_HEIGHT = 108;

export function useFleetHeaderHeight(): number {
  return useTopInset() + HEADER_CONTENT_HEIGHT;
}

interface FleetHeaderProps {
  filter: FleetFilter;
  shouldFocusSearch: boolean;
  onSearchFocus: () => void;
  onSearchSubmit: () => void;
}

/** Renders with each position update, so its parts are memoized. Pass stable callbacks. */
export function FleetHeader({ filter, ...searchProps }: FleetHeaderProps) {
  const paddingTop = useTopInset() + spacing.xs;

  function getCount(status: VehicleStatus | null): number | undefined {
    if (!filter.isLoaded) return undefined;
    return status ? (filter.statusCounts[status] ?? 0) : filter.totalCount;
  }

  return (
    <View style={[styles.header, { paddingTop }]}>
      <SearchRow {...searchProps} search={filter.search} onSearchChange={filter.setSearch} />
      <ChipRow>
        {[null, ...VEHICLE_STATUSES].map((status) => (
          <StatusChip
            key={status ?? 'all'}
            status={status}
            count={getCount(status)}
            isSelected={filter.status === status}
            onStatusChange={filter.setStatus}
          />
        ))}
      </ChipRow>
    </View>
  );
}

interface SearchRowProps extends Omit<FleetHeaderProps, 'filter'> {
  search: string;
  onSearchChange: (search: string) => void;
}

const SearchRow = memo(function SearchRow({
  search,
  shouldFocusSearch,
  onSearchChange,
  onSearchFocus,
  onSearchSubmit,
}: SearchRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParams, 'LiveMap'>>();
  const isNarrow = useIsNarrowScreen();
  const isTabScreen = useIsTabScreen();
  const searchRef = useRef<TextInput>(null);

  useEffect(() => {
    if (shouldFocusSearch) {
      searchRef.current?.focus();
      navigation.setParams({ focusSearch: undefined });
    }
  }, [shouldFocusSearch, navigation]);

  return (
    <View style={styles.searchRow}>
      {!isTabScreen && <BackButton variant="floating" />}
      <SearchField
        ref={searchRef}
        isFloating
        value={search}
        placeholder={t(isNarrow || !isTabScreen ? 'liveMap.shortSearch' : 'liveMap.search')}
        style={styles.search}
        onChangeText={onSearchChange}
        onFocus={onSearchFocus}
        onSubmitEditing={onSearchSubmit}
      />
    </View>
  );
});

interface StatusChipProps {
  /** `null` stands for every status. */
  status: VehicleStatus | null;
  count: number | undefined;
  isSelected: boolean;
  onStatusChange: (status: VehicleStatus | null) => void;
}

const StatusChip = memo(function StatusChip({
  status,
  count,
  isSelected,
  onStatusChange,
}: StatusChipProps) {
  const { t } = useTranslation();
  const label = status ? t(`labels.vehicleStatus.${status}`) : t('liveMap.all');
  return (
    <Chip
      role="radio"
      isFloating
      label={
        count === undefined ? label : t('liveMap.filter', { label, total: formatNumber(count) })
      }
      dotTone={status ? VEHICLE_STATUS_TONES[status] : undefined}
      selected={isSelected}
      onPress={() => onStatusChange(isSelected ? null : status)}
    />
  );
});

const styles = StyleSheet.create({
  header: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
