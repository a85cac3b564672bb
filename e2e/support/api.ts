import createClient, { type Client } from 'openapi-fetch';

import type { LoginRequest, LoginResponse, paths, Role } from '@/types/api';
import accounts from '@dev/accounts.json';

import { API_URL } from './environment';

export type ApiClient = Client<paths>;

/** A role in the demo workspace, or the manager of the workspace that starts empty. */
export type Account = Role | 'emptyWorkspaceManager';

export function getCredentials(account: Account): { email: string; password: string } {
  const [demoWorkspace, emptyWorkspace] = accounts.workspaces;
  const user =
    account === 'emptyWorkspaceManager'
      ? emptyWorkspace.users[0]
      : demoWorkspace.users.find(({ role }) => role === account);
  if (!user) throw new Error(`accounts.json has no user for account ${account}`);
  return { email: user.email, password: accounts.password };
}

/** Returns the response body, or throws with the server's error. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (data === undefined) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data;
}

export function createApiClient(bearerToken?: string): ApiClient {
  return createClient<paths>({
    baseUrl: API_URL,
    headers: { Authorization: bearerToken && `Bearer ${bearerToken}` },
  });
}

export function createSession(credentials: LoginRequest): Promise<LoginResponse> {
  return getData(createApiClient().POST('/auth/login', { body: credentials }));
}

export async function logInWithCredentials(credentials: LoginRequest): Promise<ApiClient> {
  const { token } = await createSession(credentials);
  return createApiClient(token);
}

export function logInToApi(account: Account): Promise<ApiClient> {
  return logInWithCredentials(getCredentials(account));
}
