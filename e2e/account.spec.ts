import { getCredentials, logInToApi, logInWithCredentials } from './support/api';
import { expect, test } from './support/fixtures';

test('miles apply to the dashboard and survive a reload', async ({ page, openApp }) => {
  await openApp('operator');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('tab', { name: 'Miles' }).click();
  await page.goto('/');

  await expect(page.getByText(/\d\s*mi$/).first()).toBeVisible();
  await expect(page.getByText(/\d\s*km/)).toHaveCount(0);
});

test('an administrator finds a user by e-mail', async ({ page, openApp }) => {
  await openApp('admin', '/users');
  await page.getByText('maya@lakeshore.example').waitFor();

  await page.getByPlaceholder('Search name or e-mail').fill('NOOR@');

  await expect(page.getByText(/@lakeshore\.example/)).toHaveText(['noor@lakeshore.example']);
});

test.describe('password change', () => {
  const { email, password } = getCredentials('admin');
  const newPassword = 'a different password';

  test.afterEach(async () => {
    const api = await logInWithCredentials({ email, password: newPassword });
    await api.POST('/auth/password', {
      body: { currentPassword: newPassword, newPassword: password },
    });
  });

  test('ends the other sessions but not this one', async ({ page, openApp }) => {
    const otherSession = await logInToApi('admin');
    await openApp('admin');
    await page.goto('/settings/password');

    await page.getByLabel('Current password').fill(password);
    await page.getByLabel('New password', { exact: true }).fill(newPassword);
    await page.getByLabel('Repeat new password').fill(newPassword);
    await page.getByRole('button', { name: 'Save password' }).click();
    await page.getByText('Password changed').waitFor();
    await page.goto('/users');

    await expect(page.getByText('Alex Chen (you)')).toBeVisible();
    expect((await otherSession.GET('/auth/me')).response.status).toBe(401);
  });
});
