import { apiClient } from '@/services/api-client';
import type { operations, PageUserRead } from '@/types/api';

export type UserQuery = NonNullable<operations['list_users']['parameters']['query']>;

export async function listUsers(params: UserQuery, signal: AbortSignal): Promise<PageUserRead> {
  const response = await apiClient.get<PageUserRead>('/users', { params, signal });
  return response.data;
}
