import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { BackButton, Chip, ChipRow, SearchField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { VEHICLE_STATUS_TONES, VEHICLE_STATUSES } from '@/constants/vehicle-status';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useIsTabScreen } from '@/hooks/use-is-tab-screen';
import { useTopInset } from '@/hooks/use-top-inset';
import type { TabParams } from '@/types/navigation';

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
  const { formatNumber } = useFormatters();
  const navigation = useNavigation<NavigationProp<TabParams, 'LiveMap'>>();
  const isNarrow = useIsNarrowScreen();
  const isTabScreen = useIsTabScreen();
  const paddingTop = useTopInset() + spacing.xs;
  const searchRef = useRef<TextInput>(null);

  useEffect(() => {
    if (shouldFocusSearch) {
      searchRef.current?.focus();
      navigation.setParams({ focusSearch: undefined });
    }
  }, [shouldFocusSearch, navigation]);

  function formatChipLabel(label: string, count = 0): string {
    return filter.isLoaded ? t('liveMap.filter', { label, total: formatNumber(count) }) : label;
  }

  return (
    <View style={[styles.header, { paddingTop }]}>
      <View style={styles.searchRow}>
        {!isTabScreen && <BackButton variant="floating" />}
        <SearchField
          ref={searchRef}
          isFloating
          value={filter.search}
          placeholder={t(isNarrow || !isTabScreen ? 'liveMap.shortSearch' : 'liveMap.search')}
          style={styles.search}
          onChangeText={filter.setSearch}
          onFocus={onSearchFocus}
          onSubmitEditing={onSearchSubmit}
        />
      </View>
      <ChipRow>
        <Chip
          isFloating
          label={formatChipLabel(t('liveMap.all'), filter.totalCount)}
          selected={filter.status === null}
          onPress={() => filter.setStatus(null)}
        />
        {VEHICLE_STATUSES.map((status) => (
          <Chip
            key={status}
            isFloating
            label={formatChipLabel(
              t(`labels.vehicleStatus.${status}`),
              filter.statusCounts[status],
            )}
            dotTone={VEHICLE_STATUS_TONES[status]}
            selected={filter.status === status}
            onPress={() => filter.setStatus(filter.status === status ? null : status)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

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
