import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const APP_PORT = 18081;
const API_PORT = 18000;

/** Either variable points the tests at a running server instead of one that they start. */
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;

const settings: NodeJS.Dict<string> = {
  ...parseEnv(readFileSync(path.join(__dirname, '../../dev/server.env'), 'utf8')),
  ...process.env,
};

function getServiceUrl(settingName: string, databaseName: string): string {
  const url = new URL(settings[settingName] ?? '');
  url.pathname = databaseName;
  return url.href;
}

/** Separate databases and ports let the tests run beside `npm run dev`. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: getServiceUrl('DATABASE_URL', 'roadstead_e2e'),
  REDIS_URL: getServiceUrl('REDIS_URL', '1'),
  API_HOST: '127.0.0.1',
  API_PORT: String(API_PORT),
  TELTONIKA_PORT: '18001',
  GT06_PORT: '18002',
  SMTP_PORT: '18025',
  OIDC_PORT: '18003',
};
