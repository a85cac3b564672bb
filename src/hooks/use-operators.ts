import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  createOperator,
  getOperator,
  listLinkableUsers,
  listOperators,
  updateOperator,
  type OperatorQuery,
} from '@/services/endpoints/operators';
import type { OperatorRead } from '@/types/api';

import { buildAssetListQuery } from './asset-list-query';
import { cursorPaging, selectItems } from './cursor-paging';
import { useApiMutation } from './use-api-mutation';
import { useInvalidateResources } from './use-invalidate-resources';
import { useListedItem } from './use-listed-item';

export function buildOperatorListQuery(filter: OperatorQuery) {
  return buildAssetListQuery('operators', listOperators, filter);
}

/** `data` holds the operators of all loaded pages. */
export function useOperators(filter: OperatorQuery, { enabled = true } = {}) {
  return useInfiniteQuery({ ...buildOperatorListQuery(filter), enabled });
}

export function useOperator(operatorId: string | undefined) {
  return useQuery({
    queryKey: ['operator', operatorId],
    queryFn: operatorId ? ({ signal }) => getOperator(operatorId, signal) : skipToken,
    ...useListedItem<OperatorRead>('operators', operatorId),
    meta: { resources: ['assets'] },
  });
}

export function useLinkableUsers(search: string, { enabled = true } = {}) {
  return useInfiniteQuery({
    queryKey: ['linkableUsers', search],
    queryFn: ({ pageParam, signal }) => listLinkableUsers({ search, cursor: pageParam }, signal),
    ...cursorPaging,
    select: selectItems,
    placeholderData: keepPreviousData,
    enabled,
    meta: { resources: ['assets'], persist: false },
  });
}

export function useCreateOperator() {
  return useApiMutation({
    mutationFn: createOperator,
    onSuccess: useInvalidateResources('assets'),
  });
}

export function useUpdateOperator() {
  return useApiMutation({
    mutationFn: updateOperator,
    onSuccess: useInvalidateResources('assets'),
  });
}
