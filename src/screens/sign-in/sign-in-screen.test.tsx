import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import type { SsoLoginRequest } from '@/types/api';
import accounts from '@dev/accounts.json';
import { buildCurrentUser, createMockSession } from '@dev/mock-api/data/sessions';
import { http } from '@dev/mock-api/http';
import { fillField, pressButton } from '@test/interactions';
import { disconnectApi, mockServer, recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

async function submitCredentials(email: string, password: string) {
  await fillField('Work e-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

beforeEach(() => renderScreen('SignIn'));

it('opens the dashboard for valid credentials with outer spaces', async () => {
  await submitCredentials(' maya@lakeshore.example ', accounts.password);

  expect(await screen.findByText('Active vehicles')).toBeVisible();
});

it('shows the access message for an unknown account', async () => {
  await submitCredentials('nobody@lakeshore.example', 'password');

  expect(await screen.findByText(/Ask your fleet admin for access/)).toBeVisible();
});

it('offers no sign-up option', () => {
  expect(screen.queryByText(/sign up|register|create an? account/i)).toBeNull();
});

it.each([
  ['', 'password', 'Enter your work e-mail.'],
  ['maya', 'password', 'Enter an address like name@company.com.'],
  ['maya@lakeshore.example', '', 'Enter your password.'],
])('rejects e-mail %j with password %j', async (email, password, expectedMessage) => {
  await submitCredentials(email, password);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('keeps the input when the server is unreachable', async () => {
  disconnectApi();

  await submitCredentials('maya@lakeshore.example', 'password');

  await screen.findByText(/Can't reach the server/);
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('maya@lakeshore.example');
});

it('reveals the password on request', async () => {
  await pressButton('Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

describe('single sign-on', () => {
  const openAuthSession = jest.mocked(openAuthSessionAsync);

  async function startSso(email = 'maya@lakeshore.example') {
    await fillField('Work e-mail', email);
    await pressButton('Use single sign-on');
  }

  /** The provider redirects with the request's state and `params`. */
  function mockRedirect(params: Record<string, string>) {
    openAuthSession.mockImplementation(async (url, redirectUri) => {
      const state = new URL(url).searchParams.get('state') ?? '';
      return {
        type: 'success',
        url: `${redirectUri}?${new URLSearchParams({ state, ...params })}`,
      };
    });
  }

  beforeEach(() => {
    openAuthSession.mockReset();
    mockRedirect({ code: 'code-1' });
    mockServer.use(
      http.post('/auth/sso/start', ({ response }) =>
        response(200).json({
          authorizationEndpoint: 'https://login.lakeshore.example/authorize',
          clientId: 'roadstead',
          nonce: 'nonce-1',
          extraParams: { scope: 'openid email' },
        }),
      ),
      http.post('/auth/sso/login', ({ response }) =>
        response(200).json(createMockSession(buildCurrentUser('manager'))),
      ),
    );
  });

  it('signs in with the code and the verifier of the PKCE challenge', async () => {
    const requests = recordRequests('post', '/auth/sso/login');

    await startSso();

    await screen.findByText('Active vehicles');
    const { code, codeVerifier } = requests[0].body as SsoLoginRequest;
    expect(code).toBe('code-1');
    expect(
      Object.fromEntries(new URL(openAuthSession.mock.calls[0][0]).searchParams),
    ).toMatchObject({
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      nonce: 'nonce-1',
      redirect_uri: 'com.roadstead.app://sso/callback',
      scope: 'openid email',
    });
  });

  it('requires only the e-mail', async () => {
    await startSso('');

    expect(await screen.findByText('Enter your work e-mail.')).toBeVisible();
    expect(screen.queryByText('Enter your password.')).toBeNull();
  });

  it('explains that the e-mail has no provider', async () => {
    mockServer.resetHandlers();

    await startSso();

    expect(await screen.findByText(/Single sign-on isn't set up/)).toBeVisible();
  });

  it.each<Record<string, string>>([{ error: 'access_denied' }, { code: 'code-1', state: 'other' }])(
    'rejects a redirect with %j',
    async (params) => {
      mockRedirect(params);

      await startSso();

      expect(await screen.findByText(/sign-in wasn't completed/)).toBeVisible();
    },
  );

  it('returns to the form without an error when the browser is closed', async () => {
    openAuthSession.mockResolvedValue({ type: WebBrowserResultType.CANCEL });

    await startSso();

    await waitFor(() => expect(openAuthSession).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Sign in', disabled: false });
    expect(screen.queryByText(/try again/i)).toBeNull();
  });
});
