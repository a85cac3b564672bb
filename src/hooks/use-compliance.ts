import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  createComplianceItem,
  deleteComplianceItem,
  getComplianceSummary,
  listComplianceItems,
  updateComplianceItem,
  type ComplianceQuery,
} from '@/services/endpoints/compliance';
import type { ComplianceItemUpdate } from '@/types/api';

import { cursorPaging, selectItems } from './cursor-paging';
import { useApiMutation } from './use-api-mutation';
import { useInvalidateResources } from './use-invalidate-resources';

// A status changes with the date, and a tab stays mounted for days. With `enabled` bound to the
// focus, both queries refetch when the user returns to their screen.

export function useComplianceItems(filter: ComplianceQuery) {
  return useInfiniteQuery({
    queryKey: ['complianceItems', filter],
    queryFn: ({ pageParam, signal }) =>
      listComplianceItems({ ...filter, cursor: pageParam }, signal),
    ...cursorPaging,
    select: selectItems,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    meta: { resources: ['assets'], persist: !filter.search },
  });
}

export function useComplianceSummary() {
  return useQuery({
    queryKey: ['complianceSummary'],
    queryFn: ({ signal }) => getComplianceSummary(signal),
    enabled: useIsFocused(),
    meta: { resources: ['assets'] },
  });
}

export function useCreateComplianceItem() {
  return useApiMutation({
    mutationFn: createComplianceItem,
    onSuccess: useInvalidateResources('assets'),
  });
}

export function useUpdateComplianceItem(itemId: string) {
  return useApiMutation({
    mutationFn: (request: ComplianceItemUpdate) => updateComplianceItem(itemId, request),
    onSuccess: useInvalidateResources('assets'),
  });
}

export function useDeleteComplianceItem() {
  return useApiMutation({
    action: 'delete',
    mutationFn: deleteComplianceItem,
    onSuccess: useInvalidateResources('assets'),
  });
}
