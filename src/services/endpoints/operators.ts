import { apiClient } from '@/services/api-client';
import type {
  operations,
  OperatorCreate,
  OperatorRead,
  OperatorUpdate,
  PageLinkableUser,
  PageOperatorRead,
} from '@/types/api';

export type OperatorQuery = NonNullable<operations['list_operators']['parameters']['query']>;
type LinkableUserQuery = operations['list_linkable_users']['parameters']['query'];

export async function listOperators(
  params: OperatorQuery,
  signal: AbortSignal,
): Promise<PageOperatorRead> {
  const response = await apiClient.get<PageOperatorRead>('/operators', { params, signal });
  return response.data;
}

export async function getOperator(operatorId: string, signal: AbortSignal): Promise<OperatorRead> {
  const response = await apiClient.get<OperatorRead>(`/operators/${operatorId}`, { signal });
  return response.data;
}

export async function listLinkableUsers(
  params: LinkableUserQuery,
  signal: AbortSignal,
): Promise<PageLinkableUser> {
  const response = await apiClient.get<PageLinkableUser>('/operators/linkable-users', {
    params,
    signal,
  });
  return response.data;
}

export async function createOperator(request: OperatorCreate): Promise<OperatorRead> {
  const response = await apiClient.post<OperatorRead>('/operators', request);
  return response.data;
}

export async function updateOperator({
  id,
  ...request
}: OperatorUpdate & { id: string }): Promise<OperatorRead> {
  const response = await apiClient.patch<OperatorRead>(`/operators/${id}`, request);
  return response.data;
}
