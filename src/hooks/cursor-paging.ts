import type { InfiniteData } from '@tanstack/react-query';

interface CursorPaging {
  initialPageParam: string | null;
  getNextPageParam: (page: { nextCursor: string | null }) => string | null;
}

/** The `useInfiniteQuery` options of a list that the API pages by cursor. */
export const cursorPaging: CursorPaging = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
};

export function selectItems<Item>({ pages }: InfiniteData<{ items: Item[] }>): Item[] {
  return pages.flatMap((page) => page.items);
}
