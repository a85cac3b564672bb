import type { CurrentUserRead, LoginRequest, LoginResponse } from '@/types/api';

import { apiClient } from '../api-client';

export async function logIn(credentials: LoginRequest): Promise<LoginResponse> {
  const response = await apiClient.post<LoginResponse>('/auth/login', credentials);
  return response.data;
}

export async function logOut(): Promise<void> {
  await apiClient.post('/auth/logout');
}

export async function getCurrentUser(signal?: AbortSignal): Promise<CurrentUserRead> {
  const response = await apiClient.get<CurrentUserRead>('/auth/me', { signal });
  return response.data;
}
