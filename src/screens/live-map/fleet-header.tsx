import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Chip, ChipRow, SearchField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { VEHICLE_STATUS_TONES, VEHICLE_STATUSES } from '@/constants/vehicle-status';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { usePositionSelector } from '@/hooks/use-positions';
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

export function FleetHeader({
  filter,
  shouldFocusSearch,
  onSearchFocus,
  onSearchSubmit,
}: FleetHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParams, 'LiveMap'>>();
  const isNarrow = useIsNarrowScreen();
  const paddingTop = useTopInset() + spacing.xs;
  const searchRef = useRef<TextInput>(null);

  useEffect(() => {
    if (shouldFocusSearch) {
      searchRef.current?.focus();
      navigation.setParams({ focusSearch: undefined });
    }
  }, [shouldFocusSearch, navigation]);

  return (
    <View style={[styles.header, { paddingTop }]}>
      <SearchField
        ref={searchRef}
        isFloating
        value={filter.search}
        placeholder={t(isNarrow ? 'liveMap.shortSearch' : 'liveMap.search')}
        onChangeText={filter.setSearch}
        onFocus={onSearchFocus}
        onSubmitEditing={onSearchSubmit}
      />
      <ChipRow>
        {[null, ...VEHICLE_STATUSES].map((status) => (
          <StatusChip key={status ?? 'all'} status={status} filter={filter} />
        ))}
      </ChipRow>
    </View>
  );
}

interface StatusChipProps {
  /** `null` stands for every status. */
  status: VehicleStatus | null;
  filter: FleetFilter;
}

function StatusChip({ status, filter }: StatusChipProps) {
  const { t } = useTranslation();
  const count = usePositionSelector(
    (positions) => filter.filterPositions(positions, status).length,
  );
  const label = status ? t(`labels.vehicleStatus.${status}`) : t('liveMap.all');
  const isSelected = filter.status === status;

  return (
    <Chip
      role="radio"
      isFloating
      label={
        count === undefined ? label : t('liveMap.filter', { label, total: formatNumber(count) })
      }
      dotTone={status ? VEHICLE_STATUS_TONES[status] : undefined}
      selected={isSelected}
      onPress={() => filter.setStatus(isSelected ? null : status)}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});
