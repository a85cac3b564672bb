import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import type { LoginResponse } from '@/types/api';
import { ApiError } from '@/utils/api-error';

import { logInWithSso, startSso } from './endpoints/auth';

const REDIRECT_PATH = 'sso/callback';

/**
 * Administrators register this URI with their provider. RFC 8252 requires a reverse-domain scheme.
 * It differs from the deep link scheme, so navigation ignores the redirect that Android delivers.
 */
const NATIVE_REDIRECT_URI = `com.roadstead.app://${REDIRECT_PATH}`;

/** Runs the authorization code flow with PKCE. Resolves to null if the user closes the browser. */
export async function authenticateWithSso(email: string): Promise<LoginResponse | null> {
  const { authorizationEndpoint, clientId, nonce, extraParams } = await startSso({ email });
  const redirectUri = makeRedirectUri({ native: NATIVE_REDIRECT_URI, path: REDIRECT_PATH });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    extraParams: { ...extraParams, nonce },
  });

  const result = await request.promptAsync({ authorizationEndpoint });
  if (result.type === 'error') {
    const message = `authorization response has error=${result.error?.code}`;
    throw new ApiError(null, { code: 'sso_rejected', message, fieldErrors: [] });
  }
  if (result.type !== 'success') return null;

  const { codeVerifier } = request;
  if (!codeVerifier) throw new Error('AuthRequest generated no codeVerifier');
  return logInWithSso({ nonce, code: result.params.code, codeVerifier, redirectUri });
}
