import countBy from 'lodash/countBy';
import { useMemo, useState } from 'react';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { LatestPosition, VehicleStatus } from '@/types/api';
import { normalizeSearchText } from '@/utils/search';

export type FleetFilter = ReturnType<typeof useFleetFilter>;

// An unchanged position keeps its identity, so only updated vehicles are normalized again.
const searchTextCache = new WeakMap<LatestPosition, string>();

export function useFleetFilter(positions: LatestPosition[] | undefined) {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<VehicleStatus | null>(null);
  // The members of a cluster that zooming cannot separate.
  const [vehicleIds, setVehicleIds] = useState<ReadonlySet<string> | null>(null);
  const searchTerm = normalizeSearchText(useDebouncedValue(search));

  const result = useMemo(() => {
    const searchMatches = (positions ?? []).filter(
      (position) =>
        (vehicleIds === null || vehicleIds.has(position.vehicleId)) &&
        (searchTerm === '' || getSearchText(position).includes(searchTerm)),
    );
    const statusCounts: Partial<Record<VehicleStatus, number>> = countBy(searchMatches, 'status');
    return {
      statusCounts,
      isLoaded: positions !== undefined,
      totalCount: searchMatches.length,
      positions: status ? searchMatches.filter((match) => match.status === status) : searchMatches,
    };
  }, [positions, searchTerm, status, vehicleIds]);

  function clearFilters(): void {
    setSearch('');
    setStatus(null);
    setVehicleIds(null);
  }

  return {
    ...result,
    search,
    setSearch,
    status,
    setStatus,
    vehicleIds,
    setVehicleIds,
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
