import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { listUsers, type UserQuery } from '@/services/endpoints/users';
import type { UserRead } from '@/types/api';
import { matchesSearch } from '@/utils/search';

import { cursorPaging, selectItems } from './cursor-paging';
import { useIsOffline } from './use-is-offline';

function matchesFilter(user: UserRead, { search = '', role }: UserQuery): boolean {
  return matchesSearch(search, [user.name, user.email]) && (!role || user.role === role);
}

/** `data` holds the users of all loaded pages. Offline, `filter` applies to the cached list. */
export function useUsers(filter: UserQuery) {
  const isOffline = useIsOffline();
  const { search = '', role = null } = isOffline ? {} : filter;
  return useInfiniteQuery({
    queryKey: ['users', search, role],
    queryFn: ({ pageParam, signal }) => listUsers({ search, role, cursor: pageParam }, signal),
    ...cursorPaging,
    select: (data) => selectItems(data).filter((user) => !isOffline || matchesFilter(user, filter)),
    placeholderData: keepPreviousData,
    meta: { persist: !search && !role },
  });
}
