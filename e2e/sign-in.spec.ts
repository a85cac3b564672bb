import type { Page } from '@playwright/test';

import type { LoginRequest } from '@/types/api';

import { getCredentials } from './support/api';
import { expect, test } from './support/fixtures';

async function submitSignInForm(page: Page, { email, password }: LoginRequest): Promise<void> {
  await page.goto('/');
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('an unknown account gets the access message and no sign-up option', async ({ page }) => {
  await submitSignInForm(page, {
    email: `nobody-${Date.now()}@lakeshore.example`,
    password: 'any-password',
  });

  await expect(page.getByText('Ask your fleet admin for access')).toBeVisible();
  await expect(page.getByText(/sign up|register|create an account/i)).toHaveCount(0);
});

test('the password field is in a form, which password managers require', async ({ page }) => {
  await page.goto('/');

  await expect(page.locator('form').getByLabel('Password')).toBeVisible();
});

test('a reload keeps the user signed in', async ({ page }) => {
  await submitSignInForm(page, getCredentials('dispatcher'));
  await page.getByRole('tab', { name: 'Dashboard' }).waitFor();

  await page.reload();

  await expect(page.getByText('Lakeshore Logistics · Dispatcher')).toBeVisible();
});
