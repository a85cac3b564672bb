import isEqual from 'lodash/isEqual';

import type { CurrentUserRead, LoginResponse } from '@/types/api';
import { createObservable } from '@/utils/observable';

import { setApiToken } from './api-client';
import { createStoredValue } from './stored-value';

export type Session = LoginResponse;

export const storedSession = createStoredValue<Session>('session');

/** Read it from anywhere, but change it only through the functions of this module. */
export const currentSession = createObservable<Session | null>(null);

/** True after the server, not the user, has ended the session. */
export const sessionExpiry = createObservable(false);

function activateSession(session: Session | null): void {
  setApiToken(session?.token ?? null);
  currentSession.set(session);
  sessionExpiry.set(false);
}

/** Makes no request, so starting offline keeps the user signed in. */
export async function restoreSession(): Promise<void> {
  activateSession(await storedSession.load());
}

export async function startSession(session: Session): Promise<void> {
  await storedSession.save(session);
  activateSession(session);
}

/** Ignores a `user` that arrives after that user's session has ended. */
export async function updateSessionUser(user: CurrentUserRead): Promise<void> {
  const session = currentSession.get();
  if (session?.user.id !== user.id || isEqual(session.user, user)) return;
  const updatedSession = { ...session, user };
  activateSession(updatedSession);
  await storedSession.save(updatedSession);
}

export async function endSession(): Promise<void> {
  activateSession(null);
  await storedSession.remove();
}

export function expireSession(): void {
  void endSession();
  sessionExpiry.set(true);
}
