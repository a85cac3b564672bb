import { useCallback, useState } from 'react';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { LatestPosition, VehicleStatus } from '@/types/api';
import { normalizeSearchText } from '@/utils/search';

export type FleetFilter = ReturnType<typeof useFleetFilter>;

// An unchanged position keeps its identity, so only updated vehicles are normalized again.
const searchTextCache = new WeakMap<LatestPosition, string>();

export function useFleetFilter() {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<VehicleStatus | null>(null);
  // The members of a cluster that zooming cannot separate.
  const [vehicleIds, setVehicleIds] = useState<ReadonlySet<string> | null>(null);
  const searchTerm = normalizeSearchText(useDebouncedValue(search));

  const filterPositions = useCallback(
    (positions: LatestPosition[], requiredStatus = status) =>
      positions.filter(
        (position) =>
          (requiredStatus === null || position.status === requiredStatus) &&
          (vehicleIds === null || vehicleIds.has(position.vehicleId)) &&
          (searchTerm === '' || getSearchText(position).includes(searchTerm)),
      ),
    [searchTerm, status, vehicleIds],
  );

  function clearFilters(): void {
    setSearch('');
    setStatus(null);
    setVehicleIds(null);
  }

  return {
    search,
    setSearch,
    status,
    setStatus,
    vehicleIds,
    setVehicleIds,
    filterPositions,
    clearFilters,
  };
}

function getSearchText(position: LatestPosition): string {
  let searchText = searchTextCache.get(position);
  if (searchText === undefined) {
    const fields = [position.name, position.plate, position.operatorName ?? ''];
    searchText = fields.map(normalizeSearchText).join('\n');
    searchTextCache.set(position, searchText);
  }
  return searchText;
}
