import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  acknowledgeAlert,
  acknowledgeAlerts,
  getAlert,
  getAlertSummary,
  listAlerts,
} from '@/services/endpoints/alerts';
import type { AlertPage, AlertRead, AlertSelection } from '@/types/api';
import { buildAlertParams, type AlertFilter } from '@/utils/alert-filter';

import { cursorPaging, selectItems } from './cursor-paging';
import { useApiMutation } from './use-api-mutation';
import { useFormatters } from './use-formatters';
import { useInvalidateResources } from './use-invalidate-resources';

export interface AlertList {
  alerts: AlertRead[];
  /** Covers the pages that are not loaded too, but no alert that was raised after the fetch. */
  selection: AlertSelection | null;
}

function selectAlertList(data: InfiniteData<AlertPage & Pick<AlertList, 'selection'>>): AlertList {
  return { alerts: selectItems(data), selection: data.pages[0].selection };
}

export function useAlerts(filter: AlertFilter) {
  const formatters = useFormatters();
  return useInfiniteQuery({
    // The key holds the period's name, not its dates, so the offline cache outlasts midnight.
    queryKey: ['alertList', filter],
    async queryFn({ pageParam, signal }) {
      const params = buildAlertParams(filter, formatters);
      const page = await listAlerts(
        { ...params, unacknowledgedOnly: filter.needsAttention, cursor: pageParam },
        signal,
      );
      const raisedUntil = page.latestRaisedAt;
      return { ...page, selection: raisedUntil ? { ...params, raisedUntil } : null };
    },
    ...cursorPaging,
    select: selectAlertList,
    meta: { resources: ['alerts'] },
  });
}

export function useAlert(alertId: string) {
  return useQuery({
    queryKey: ['alert', alertId],
    queryFn: ({ signal }) => getAlert(alertId, signal),
    meta: { resources: ['alerts'] },
  });
}

/** The alert from a cached list, to show until its detail loads, and offline. */
export function useListedAlert(alertId: string): AlertRead | undefined {
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      queryClient
        .getQueriesData<InfiniteData<AlertPage>>({ queryKey: ['alertList'], type: 'active' })
        .flatMap(([, data]) => (data ? selectItems(data) : []))
        .find(({ id }) => id === alertId),
    [queryClient, alertId],
  );
}

export function useSelectionSummary(selection: AlertSelection | null) {
  return useQuery({
    queryKey: ['alertSelectionSummary', selection],
    queryFn: selection ? ({ signal }) => getAlertSummary(signal, selection) : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useAcknowledgeAlert() {
  const queryClient = useQueryClient();
  const invalidateAlerts = useInvalidateResources('alerts');
  return useApiMutation({
    action: 'acknowledge',
    mutationFn: acknowledgeAlert,
    onSuccess(alert) {
      queryClient.setQueryData(['alert', alert.id], alert);
      void invalidateAlerts();
    },
  });
}

export function useAcknowledgeAlerts() {
  // Earlier batches stay acknowledged when a later one fails.
  return useApiMutation({
    action: 'acknowledge',
    mutationFn: acknowledgeAlerts,
    onSettled: useInvalidateResources('alerts'),
  });
}
