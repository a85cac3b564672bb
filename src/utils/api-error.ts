import { AxiosError, HttpStatusCode } from 'axios';

import type { ErrorResponse, FieldError } from '@/types/api';

/** What a reverse proxy answers when the API behind it is down. */
const GATEWAY_STATUSES: number[] = [
  HttpStatusCode.BadGateway,
  HttpStatusCode.ServiceUnavailable,
  HttpStatusCode.GatewayTimeout,
];

/** The rejection value of every failed API request. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** Null when no response arrived. */
  readonly status: number | null;
  /** The server's error code, or `network_error`, `timeout` or `unknown`. */
  readonly code: string;
  readonly fieldErrors: FieldError[];

  constructor(status: number | null, { code, message, fieldErrors }: ErrorResponse) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'fieldErrors' in body;
}

function getTransportErrorCode({ code, request, response }: AxiosError): string {
  // Android reports OkHttp's call timeout as a network error, with its message as the response text.
  const isAndroidTimeout = code === AxiosError.ERR_NETWORK && request?.responseText === 'timeout';
  if (code === AxiosError.ETIMEDOUT || isAndroidTimeout) return 'timeout';
  if (!response?.status || GATEWAY_STATUSES.includes(response.status)) return 'network_error';
  return 'unknown';
}

export function convertToApiError(error: AxiosError): ApiError {
  const status = error.response?.status ?? null;
  const body = error.response?.data;
  if (isErrorResponse(body)) return new ApiError(status, body);
  const code = getTransportErrorCode(error);
  return new ApiError(status, { code, message: error.message, fieldErrors: [] });
}
