import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';

import { selectItems, type Page } from './cursor-paging';

/**
 * Returns the `useQuery` options that start a record from its newest copy in the cached lists under
 * `listKey`, so that its profile opens at once, and offline.
 */
export function useListedItem<Item extends { id: string }>(
  listKey: string,
  id: string | undefined,
) {
  const queryClient = useQueryClient();

  function findNewestCopy() {
    const lists = queryClient.getQueriesData<InfiniteData<Page<Item>>>({
      queryKey: [listKey],
    });
    const copies = lists.flatMap(([queryKey, list]) => {
      const item = list && selectItems(list).find((listedItem) => listedItem.id === id);
      return item ? [{ item, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt }] : [];
    });
    return maxBy(copies, 'updatedAt');
  }

  return {
    initialData: () => findNewestCopy()?.item,
    initialDataUpdatedAt: () => findNewestCopy()?.updatedAt,
    // The list may have been invalidated since it was fetched.
    staleTime: 0,
  };
}
