import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

import type { FieldError } from '@/types/api';
import { handlers } from '@dev/mock-api';
import { buildErrorResponse, MOCK_API_BASE_URL } from '@dev/mock-api/http';
import { resetMockStores } from '@dev/mock-api/store';

export const mockServer = setupServer(...handlers);

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));

beforeEach(() => {
  mockServer.resetHandlers();
  resetMockStores();
});

afterAll(() => mockServer.close());

/** Fails every request with a network error until `mockServer.resetHandlers()`. */
export function disconnectApi(): void {
  mockServer.use(http.all('*', () => HttpResponse.error()));
}

interface FailureOptions {
  status?: number;
  code?: string;
  fieldErrors?: Omit<FieldError, 'message'>[];
  /** Fails only the first matching request. */
  once?: boolean;
}

export function failRequests(
  method: keyof typeof http,
  path: string,
  { status = 500, code = 'internal_error', fieldErrors, once }: FailureOptions = {},
): void {
  const buildResponse = () => buildErrorResponse(status, code, fieldErrors);
  mockServer.use(http[method](MOCK_API_BASE_URL + path, buildResponse, { once }));
}

interface RecordedRequest {
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
}

/** Returns an array that collects the matching requests. Handlers added earlier still answer them. */
export function recordRequests(method: keyof typeof http, path: string): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  mockServer.use(
    http[method](MOCK_API_BASE_URL + path, async ({ request }) => {
      const isJson = request.headers.get('Content-Type') === 'application/json';
      requests.push({
        query: Object.fromEntries(new URL(request.url).searchParams),
        headers: Object.fromEntries(request.headers),
        body: isJson ? await request.clone().json() : null,
      });
    }),
  );
  return requests;
}
