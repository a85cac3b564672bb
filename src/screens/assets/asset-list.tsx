import type { ListRenderItem } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AssetKind } from '@/components/assets/asset-kind';
import { useAddAction } from '@/components/assets/use-add-action';
import {
  EmptyState,
  IconButton,
  PagedList,
  SearchField,
  SkeletonCards,
  type IconName,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { matchesSearch } from '@/utils/search';

import { FilterSheet, type FilterGroup } from './filter-sheet';
import type { ListControls } from './use-list-controls';

const FILTER_BUTTON_SIZE = 46;

interface AssetListProps<Item, Query extends object> {
  kind: AssetKind;
  emptyIcon: IconName;
  query: UseInfiniteQueryResult<Item[]>;
  controls: ListControls<Query>;
  filterGroups: FilterGroup<Query>[];
  /** The texts that an offline search matches. */
  getSearchTexts: (item: Item) => (string | null | undefined)[];
  renderItem: ListRenderItem<Item>;
}

export function AssetList<Item extends { id: string }, Query extends object>({
  kind,
  emptyIcon,
  query,
  controls,
  filterGroups,
  getSearchTexts,
  renderItem,
}: AssetListProps<Item, Query>) {
  const { t } = useTranslation();
  const addAction = useAddAction(kind);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const filterCount = Object.keys(controls.filter).length;
  const items = (query.data ?? []).filter((item) =>
    matchesSearch(controls.localSearch, getSearchTexts(item)),
  );

  function clearFilters() {
    controls.setSearchText('');
    controls.setFilter({});
  }

  function renderEmptyState() {
    // The empty result belongs to the previous search.
    if (query.isPlaceholderData) return <SkeletonCards />;
    if (controls.isFiltered) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('ui.noMatches')}
          message={t('assets.filters.noMatches')}
          action={{ label: t('assets.filters.clear'), onPress: clearFilters }}
        />
      );
    }
    return (
      <EmptyState
        icon={emptyIcon}
        title={t(`${kind}.empty.title`)}
        message={t(addAction ? `${kind}.empty.message` : 'assets.askManager')}
        action={addAction}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <SearchField
        placeholder={t(`${kind}.search`)}
        value={controls.searchText}
        onChangeText={controls.setSearchText}
        style={styles.searchField}
      />
      <IconButton
        variant="outline"
        icon="options-outline"
        label={t('assets.filters.label', { count: filterCount })}
        size={FILTER_BUTTON_SIZE}
        badgeCount={filterCount}
        onPress={() => setIsFilterSheetOpen(true)}
      />
    </View>
  );

  return (
    <>
      <PagedList
        query={query}
        data={items}
        header={header}
        skeleton={<SkeletonCards />}
        empty={renderEmptyState()}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
      />
      <FilterSheet
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        groups={filterGroups}
        filter={controls.filter}
        onChange={controls.setFilter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
});
