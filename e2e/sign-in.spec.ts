import { getCredentials } from './support/api';
import { expect, submitSignInForm, test } from './support/fixtures';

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
