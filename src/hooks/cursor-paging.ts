import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface CursorPaging {
  initialPageParam: string | null;
  getNextPageParam: (page: Page<unknown>) => string | null;
}

/** The `useInfiniteQuery` options of a list that the API pages by cursor. */
export const cursorPaging: CursorPaging = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
};

export function selectItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
