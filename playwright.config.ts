import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { API_URL, APP_PORT, APP_URL, SERVER_ENVIRONMENT } from './e2e/support/environment';

const apiServer = {
  command: 'poetry -C server run python -m dev --reset --history-days 0 --no-simulator',
  url: `${API_URL}/health`,
  env: SERVER_ENVIRONMENT,
  timeout: 120_000,
  // The server stops its child processes on SIGTERM; the default SIGKILL would orphan them.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

const appServer = {
  command: `expo export --platform web --no-minify && sirv dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
  cwd: 'dev',
  url: APP_URL,
  env: { EXPO_OFFLINE: '1' },
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'e2e',
  // The tests share one workspace, so they run one at a time.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
    storageState: {
      cookies: [],
      origins: [{ origin: APP_URL, localStorage: [{ name: 'apiBaseUrl', value: API_URL }] }],
    },
  },
  webServer: [
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
    ...(process.env.E2E_APP_URL ? [] : [appServer]),
  ],
});
