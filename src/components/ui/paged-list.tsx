import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { fetchNextPage, NextPageStatus, type PagedQueryResult } from './next-page-status';
import { QueryState } from './query-state';
import { ScreenContext } from './screen-context';
import { useRefreshControl } from './use-refresh-control';

function CardGap() {
  return <View style={styles.cardGap} />;
}

interface PagedListProps<Item> extends FlashListProps<Item> {
  query: PagedQueryResult;
  /** The items of all loaded pages. */
  data: readonly Item[];
  /** Search and filters. Stays mounted in every query state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  empty: ReactNode;
  /** `cards` puts a gap between items; `rows` has none, for `CardRow` and section headers. */
  layout?: 'cards' | 'rows';
  /** Uses the small error state, for a list below other sections. */
  compact?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** The virtualized body of a `Screen`, with query states, pull-to-refresh and paging. */
export function PagedList<Item>({
  query,
  data,
  header,
  skeleton,
  empty,
  layout = 'cards',
  compact,
  onScroll,
  ...listProps
}: PagedListProps<Item>) {
  const { contentPaddingBottom, onScroll: onScreenScroll } = use(ScreenContext);
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <FlashList
      data={data}
      ListHeaderComponent={
        <View style={styles.header}>
          <QueryState
            query={query}
            header={header}
            skeleton={skeleton}
            isEmpty={() => data.length === 0}
            empty={empty}
            compact={compact}
          >
            {/* Takes the items' position, so the gap applies only if something precedes them. */}
            {() => <View />}
          </QueryState>
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      ItemSeparatorComponent={layout === 'cards' ? CardGap : undefined}
      onEndReached={() => fetchNextPage(query)}
      onEndReachedThreshold={1}
      onScroll={(event) => {
        onScreenScroll?.(event);
        onScroll?.(event);
      }}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: contentPaddingBottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.lg },
  cardGap: { height: spacing.md },
});
