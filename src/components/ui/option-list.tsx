import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes, type Tone } from '@/constants/theme';

import { DividedRows, RowDivider } from './card-group';
import { EmptyState } from './empty-state';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';
import { fetchNextPage, NextPageStatus, type PagedQueryResult } from './next-page-status';
import { QueryState } from './query-state';
import { SearchField } from './search-field';
import { SkeletonRows } from './skeleton';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** A photo or an avatar, instead of `icon`. */
  left?: ReactNode;
}

/** A search on the server: the caller holds the text and derives `options` from `query`. */
export interface OptionSearch {
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  query: PagedQueryResult;
  /** A row above the results that creates a new option. */
  addAction?: { label: string; onPress: () => void };
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValues: readonly (Value | undefined)[];
  role: 'radio' | 'checkbox';
  onPress: (option: Option<Value>) => void;
  search?: OptionSearch;
  disabled?: boolean;
  /** Lets a searchable list scroll through this much of its parent's bottom padding. */
  bottomOverlap?: number;
}

const SELECTION_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export function OptionList<Value extends string | number | null>({
  options,
  selectedValues,
  role,
  onPress,
  search,
  disabled,
  bottomOverlap = 0,
}: OptionListProps<Value>) {
  const { t } = useTranslation();

  function renderOption(option: Option<Value>) {
    const isSelected = selectedValues.includes(option.value);
    const selectionIcon = SELECTION_ICONS[role][isSelected ? 'selected' : 'unselected'];
    return (
      <ListRow
        key={String(option.value)}
        role={role}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        left={
          option.icon ? (
            <IconTile icon={option.icon} tone={option.tone} size={sizes.menuTile} />
          ) : (
            option.left
          )
        }
        right={<Icon name={selectionIcon} size={24} color={isSelected ? 'brand' : 'iconMuted'} />}
        disabled={disabled}
        onPress={() => onPress(option)}
      />
    );
  }

  if (!search) {
    return <DividedRows>{options.map(renderOption)}</DividedRows>;
  }

  const { placeholder, text, onChangeText, query, addAction } = search;
  const addRow = addAction && (
    <>
      <ListRow
        title={addAction.label}
        titleTone="brand"
        left={<IconTile icon="add" size={sizes.menuTile} />}
        disabled={disabled}
        onPress={addAction.onPress}
      />
      <RowDivider />
    </>
  );
  // A null value is the option that clears the selection.
  const hasResults = options.some(({ value }) => value !== null);
  const emptyState = (
    <EmptyState compact icon="search-outline" title={t(text ? 'ui.noMatches' : 'ui.noOptions')} />
  );
  const list = (
    <FlashList
      data={options}
      keyExtractor={(option) => String(option.value)}
      renderItem={({ item }) => renderOption(item)}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={addRow}
      ListFooterComponent={hasResults ? <NextPageStatus query={query} /> : emptyState}
      onEndReached={() => fetchNextPage(query)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={{ marginBottom: -bottomOverlap }}
      contentContainerStyle={{ paddingBottom: bottomOverlap }}
    />
  );

  return (
    <>
      <SearchField placeholder={placeholder} value={text} onChangeText={onChangeText} />
      <QueryState compact query={query} skeleton={<SkeletonRows />}>
        {() => list}
      </QueryState>
    </>
  );
}
