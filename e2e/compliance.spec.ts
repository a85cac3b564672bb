import { getData } from './support/api';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ api, tracker: { vehicle } }) => {
  await getData(
    api.POST('/compliance', {
      body: { vehicleId: vehicle.id, kind: 'insurance', expiresOn: '2020-01-01' },
    }),
  );
});

test('an inspector finds an expired document', async ({ page, tracker: { vehicle }, openApp }) => {
  await openApp('inspector', '/compliance');

  await expect(page.getByText(`${vehicle.name} · 1 Jan 2020`)).toBeVisible();
});

test('a manager renews an expired document', async ({ page, tracker: { vehicle }, openApp }) => {
  await openApp('manager');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Compliance' }).click();

  await page.getByRole('button', { name: `${vehicle.name} · 1 Jan 2020` }).click();
  await page.getByRole('radio', { name: '1 year' }).click();
  await page.getByRole('button', { name: 'Renew' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto(`/vehicles/${vehicle.id}`);
  await expect(page.getByRole('button', { name: 'Insurance Expires' })).toContainText('Valid');
});
