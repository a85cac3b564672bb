import { infiniteQueryOptions, keepPreviousData } from '@tanstack/react-query';

import { cursorPaging, selectItems } from './cursor-paging';

export interface AssetListOptions {
  enabled?: boolean;
  refetchInterval?: number;
}

export function buildAssetListQuery<Filter extends { search?: string }, Item>(
  listKey: string,
  fetchPage: (
    params: Filter,
    signal: AbortSignal,
  ) => Promise<{ items: Item[]; nextCursor: string | null }>,
  filter: Filter,
) {
  return infiniteQueryOptions({
    queryKey: [listKey, filter],
    queryFn: ({ pageParam, signal }) => fetchPage({ ...filter, cursor: pageParam }, signal),
    ...cursorPaging,
    select: selectItems,
    placeholderData: keepPreviousData,
    meta: { resources: ['assets'], persist: !filter.search },
  });
}
