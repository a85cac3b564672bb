import { infiniteQueryOptions, keepPreviousData } from '@tanstack/react-query';

import { cursorPaging, selectItems, type Page } from './cursor-paging';

/** The socket updates visible vehicles, but not a device's contact or a status filter's result. */
const POLL_INTERVAL_MS = 30_000;
/** Each poll refetches every loaded page. */
const MAX_POLLED_PAGE_COUNT = 4;

export function buildAssetListQuery<Filter extends { search?: string }, Item>(
  listKey: string,
  fetchPage: (params: Filter, signal: AbortSignal) => Promise<Page<Item>>,
  filter: Filter,
) {
  return infiniteQueryOptions({
    queryKey: [listKey, filter],
    queryFn: ({ pageParam, signal }) => fetchPage({ ...filter, cursor: pageParam }, signal),
    ...cursorPaging,
    select: selectItems,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      (state.data?.pages.length ?? 0) <= MAX_POLLED_PAGE_COUNT && POLL_INTERVAL_MS,
    meta: { resources: ['assets'], persist: !filter.search },
  });
}
