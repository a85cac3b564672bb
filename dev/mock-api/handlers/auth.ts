import { ROLES } from '@/constants/roles';
import accounts from '@dev/accounts.json';

import { buildCurrentUser, createMockSession, findRequestUser } from '../data/sessions';
import { buildErrorResponse, http } from '../http';

export const authHandlers = [
  http.post('/auth/login', async ({ request, response }) => {
    const { email, password } = await request.json();
    const user = ROLES.map(buildCurrentUser).find(
      (candidate) => candidate.email === email.trim().toLowerCase(),
    );
    return user && password === accounts.password
      ? response(200).json(createMockSession(user))
      : response.untyped(buildErrorResponse(403, 'access_denied'));
  }),

  // The mock API has no identity provider.
  http.post('/auth/sso/start', ({ response }) =>
    response.untyped(buildErrorResponse(409, 'sso_not_configured')),
  ),

  http.post('/auth/password', async ({ request, response }) => {
    const { currentPassword } = await request.json();
    const fieldErrors = [{ field: 'currentPassword', code: 'password_incorrect' }];
    return currentPassword === accounts.password
      ? response(204).empty()
      : response.untyped(buildErrorResponse(422, 'validation_error', fieldErrors));
  }),

  http.post('/auth/logout', ({ response }) => response(204).empty()),

  http.get('/auth/me', ({ request, response }) => {
    const user = findRequestUser(request);
    return user
      ? response(200).json(user)
      : response.untyped(buildErrorResponse(401, 'unauthorized'));
  }),
];
