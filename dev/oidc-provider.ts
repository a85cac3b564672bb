// The demo workspace's OpenID Connect provider. Its form accepts any e-mail with any password.

import { generateKeyPairSync, randomUUID } from 'node:crypto';
import Provider from 'oidc-provider';

const LIFETIME_S = 600;

const port = Number(process.env.OIDC_PORT);
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const provider = new Provider(`http://127.0.0.1:${port}`, {
  clients: [
    {
      client_id: 'roadstead',
      application_type: 'native',
      token_endpoint_auth_method: 'none',
      // A loopback URI matches every port.
      redirect_uris: [
        'com.roadstead.app://sso/callback',
        'http://localhost/sso/callback',
        'http://127.0.0.1/sso/callback',
      ],
    },
  ],
  claims: { email: ['email', 'email_verified'] },
  findAccount: (_context, email) => ({
    accountId: email,
    claims: () => ({ sub: email, email, email_verified: true }),
  }),
  pkce: { required: () => true },
  jwks: { keys: [privateKey.export({ format: 'jwk' })] },
  cookies: { keys: [randomUUID()] },
  ttl: {
    AccessToken: LIFETIME_S,
    Grant: LIFETIME_S,
    IdToken: LIFETIME_S,
    Interaction: LIFETIME_S,
    Session: LIFETIME_S,
  },
});

provider.listen(port, '127.0.0.1');
