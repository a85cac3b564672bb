import { HttpResponse } from 'msw';
import { createOpenApiHttp } from 'openapi-msw';

import type { ErrorResponse, FieldError, paths } from '@/types/api';

export const MOCK_API_BASE_URL = 'https://api.roadstead.test';

/** msw's `http`, with paths, parameters and bodies checked against the server's OpenAPI file. */
export const http = createOpenApiHttp<paths>({ baseUrl: MOCK_API_BASE_URL });

/** Pass the result to a handler's `response.untyped`. */
export function buildErrorResponse(
  status: number,
  code: string,
  fieldErrors: Omit<FieldError, 'message'>[] = [],
): Response {
  const body: ErrorResponse = {
    code,
    message: code,
    fieldErrors: fieldErrors.map((fieldError) => ({ ...fieldError, message: fieldError.code })),
  };
  return HttpResponse.json(body, { status });
}
