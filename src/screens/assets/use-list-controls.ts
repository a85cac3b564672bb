import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOffline } from '@/hooks/use-is-offline';

/** Holds a list's search text and filter. Offline, the search runs on the cached list instead. */
export function useListControls<Query extends object>() {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Partial<Query>>({});
  const search = useDebouncedValue(searchText.trim());

  return {
    searchText,
    setSearchText,
    filter,
    setFilter,
    isFiltered: search !== '' || Object.keys(filter).length > 0,
    params: { ...filter, search: isOffline ? '' : search },
    queryOptions: { enabled: isFocused },
    localSearch: isOffline ? search : '',
  };
}

export type ListControls<Query extends object> = ReturnType<typeof useListControls<Query>>;
