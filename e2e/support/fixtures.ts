import { test as base, expect } from '@playwright/test';

import { createSession, getCredentials, logInToApi, type Account, type ApiClient } from './api';
import { createTracker, type Tracker } from './tracker';

interface Fixtures {
  /** Calls the API as the demo workspace's manager. */
  api: ApiClient;
  /** A new vehicle in the demo workspace, with its tracker. */
  tracker: Tracker;
  /** Starts the app at `path` with a stored session for `account`. */
  openApp: (account: Account, path?: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    // Against a running Metro, a saved file would reload the page in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
  api: async ({}, provide) => provide(await logInToApi('manager')),
  tracker: async ({ api }, provide) => provide(await createTracker(api)),
  openApp: ({ page }, provide) =>
    provide(async (account, path = '/') => {
      const session = JSON.stringify(await createSession(getCredentials(account)));
      await page.addInitScript((value) => localStorage.setItem('session', value), session);
      await page.goto(path);
    }),
});

export { expect };
