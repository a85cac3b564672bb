import { create, HttpStatusCode, isAxiosError, isCancel, type AxiosError } from 'axios';
import type { ImageSource } from 'expo-image';

import { convertToApiError } from '@/utils/api-error';

import { apiReachability } from './connectivity';

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // FastAPI reads an array as `key=a&key=b`, without brackets.
  paramsSerializer: { indexes: null },
});

const unauthorizedListeners = new Set<() => void>();

export function setApiBaseUrl(baseUrl: string): void {
  apiClient.defaults.baseURL = baseUrl;
}

export function setApiToken(token: string | null): void {
  apiClient.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

/** Calls `listener` when the server rejects the current token. Returns the unsubscribe function. */
export function subscribeToUnauthorized(listener: () => void): () => void {
  unauthorizedListeners.add(listener);
  return () => unauthorizedListeners.delete(listener);
}

/** Photos are role-scoped, so the image request carries the session token. */
export function buildImageSource(photoUrl: string): ImageSource {
  return {
    uri: apiClient.getUri({ url: photoUrl, allowAbsoluteUrls: false }),
    headers: { Authorization: String(apiClient.defaults.headers.common.Authorization) },
  };
}

/** A late 401 for the previous user's token must not end the current session. */
function isCurrentTokenRejected({ response, config }: AxiosError): boolean {
  return (
    response?.status === HttpStatusCode.Unauthorized &&
    Boolean(config?.headers.Authorization) &&
    config?.headers.Authorization === apiClient.defaults.headers.common.Authorization
  );
}

apiClient.interceptors.response.use(
  (response) => {
    apiReachability.set(true);
    return response;
  },
  (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const apiError = convertToApiError(error);
    // A timeout can be one slow query, so it says nothing about reachability.
    if (apiError.code !== 'timeout') apiReachability.set(apiError.code !== 'network_error');
    if (isCurrentTokenRejected(error)) unauthorizedListeners.forEach((listener) => listener());
    throw apiError;
  },
);
