import { apiClient } from '@/services/api-client';
import type {
  CurrentUserRead,
  LoginRequest,
  LoginResponse,
  PasswordChange,
  SsoLoginRequest,
  SsoStartRequest,
  SsoStartResponse,
} from '@/types/api';

export async function logIn(credentials: LoginRequest): Promise<LoginResponse> {
  const response = await apiClient.post<LoginResponse>('/auth/login', credentials);
  return response.data;
}

export async function startSso(request: SsoStartRequest): Promise<SsoStartResponse> {
  const response = await apiClient.post<SsoStartResponse>('/auth/sso/start', request);
  return response.data;
}

export async function logInWithSso(request: SsoLoginRequest): Promise<LoginResponse> {
  const response = await apiClient.post<LoginResponse>('/auth/sso/login', request);
  return response.data;
}

export async function logOut(): Promise<void> {
  await apiClient.post('/auth/logout');
}

export async function getCurrentUser(signal?: AbortSignal): Promise<CurrentUserRead> {
  const response = await apiClient.get<CurrentUserRead>('/auth/me', { signal });
  return response.data;
}

export async function changePassword(request: PasswordChange): Promise<void> {
  await apiClient.post('/auth/password', request);
}
