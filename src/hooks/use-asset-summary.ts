import { queryOptions, useQuery } from '@tanstack/react-query';

import { getAssetSummary } from '@/services/endpoints/assets';

export const assetSummaryQuery = queryOptions({
  queryKey: ['assetSummary'],
  queryFn: ({ signal }) => getAssetSummary(signal),
  meta: { resources: ['assets'] },
});

export function useAssetSummary() {
  return useQuery(assetSummaryQuery);
}
