import { noop, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePermission } from '@/context/session';

import { assetSummaryQuery } from './use-asset-summary';
import { buildDeviceListQuery } from './use-devices';
import { buildOperatorListQuery } from './use-operators';
import { buildVehicleListQuery } from './use-vehicles';

const NO_FILTER = { search: '' };

/** Caches the first page of each list, so that Assets opens offline without an earlier visit. */
export function usePrefetchAssetLists(): void {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const canViewAssets = usePermission('view_assets');

  useEffect(() => {
    if (isRestoring || !canViewAssets) return;
    // Assets fetches again when it opens, and reports any error then.
    Promise.all([
      queryClient.query(assetSummaryQuery),
      queryClient.infiniteQuery({ ...buildVehicleListQuery(NO_FILTER), pages: 1 }),
      queryClient.infiniteQuery({ ...buildDeviceListQuery(NO_FILTER), pages: 1 }),
      queryClient.infiniteQuery({ ...buildOperatorListQuery(NO_FILTER), pages: 1 }),
    ]).catch(noop);
  }, [queryClient, isRestoring, canViewAssets]);
}
