import type { Page } from '@playwright/test';

import { getCredentials } from './support/api';
import { expect, test } from './support/fixtures';

/** Returns the provider's sign-in page, which is prefilled with `email`. */
async function openProviderPage(page: Page, email: string): Promise<Page> {
  // The provider's page imports a web font.
  await page.context().route('https://fonts.googleapis.com/**', (route) => route.abort());
  await page.goto('/');
  await page.getByLabel('Work e-mail').fill(email);
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Use single sign-on' }).click();
  return popup;
}

async function signInAtProvider(providerPage: Page): Promise<void> {
  await providerPage.getByPlaceholder('password').fill('any-password');
  await providerPage.getByRole('button', { name: 'Sign-in' }).click();
  await providerPage.getByRole('button', { name: 'Continue' }).click();
}

test('single sign-on opens the dashboard', async ({ page }) => {
  const providerPage = await openProviderPage(page, getCredentials('dispatcher').email);

  await signInAtProvider(providerPage);

  await expect(page.getByText('Lakeshore Logistics · Dispatcher')).toBeVisible();
});

test('a provider account without a user gets the access message', async ({ page }) => {
  const providerPage = await openProviderPage(page, 'nobody@lakeshore.example');

  await signInAtProvider(providerPage);

  await expect(page.getByText('Ask your fleet admin for access')).toBeVisible();
});
