import { AxiosError } from 'axios';
import { delay, http, HttpResponse } from 'msw';

import { buildErrorResponse, MOCK_API_BASE_URL } from '@dev/mock-api/http';
import { mockServer } from '@test/mock-server';

import {
  apiClient,
  buildImageSource,
  setApiBaseUrl,
  setApiToken,
  subscribeToUnauthorized,
} from './api-client';
import { apiReachability } from './connectivity';

function mockResponse(resolver: () => Response | Promise<void>) {
  mockServer.use(http.get('*/vehicles', resolver));
}

beforeEach(() => {
  jest.useRealTimers();
  setApiBaseUrl(MOCK_API_BASE_URL);
  setApiToken('first-token');
  apiReachability.set(true);
});

it("rejects with the server's status, code and field errors", async () => {
  const fieldErrors = [{ field: 'plate', code: 'duplicate' }];
  mockResponse(() => buildErrorResponse(422, 'validation_error', fieldErrors));

  await expect(apiClient.get('/vehicles')).rejects.toMatchObject({
    status: 422,
    code: 'validation_error',
    fieldErrors,
  });
});

it('times out after 15 s', async () => {
  jest.useFakeTimers();
  mockResponse(() => delay('infinite'));
  const onError = jest.fn();

  apiClient.get('/vehicles').catch(onError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout', status: null }));
});

it("recognizes Android's timeout, which arrives as a network error", async () => {
  const request = { responseText: 'timeout' };
  const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, undefined, request);

  const response = apiClient.get('/vehicles', { adapter: () => Promise.reject(error) });

  await expect(response).rejects.toMatchObject({ code: 'timeout' });
});

it.each([
  ['a network error', () => HttpResponse.error()],
  ["a proxy's 502 page", () => HttpResponse.html('<h1>Bad Gateway</h1>', { status: 502 })],
])('marks the API unreachable after %s', async (_, resolver) => {
  mockResponse(resolver);

  await expect(apiClient.get('/vehicles')).rejects.toMatchObject({ code: 'network_error' });
  expect(apiReachability.get()).toBe(false);
});

it('ignores a 401 for a token that has been replaced', async () => {
  const listener = jest.fn();
  subscribeToUnauthorized(listener);
  mockResponse(() => buildErrorResponse(401, 'unauthorized'));

  const request = apiClient.get('/vehicles');
  setApiToken('second-token');

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(listener).not.toHaveBeenCalled();
});

it('authorizes photo requests', () => {
  expect(buildImageSource('/photos/1')).toEqual({
    uri: 'https://api.roadstead.test/photos/1',
    headers: { Authorization: 'Bearer first-token' },
  });
});
