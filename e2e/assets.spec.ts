import type { Page } from '@playwright/test';

import { createApiClient, getData, logInToApi } from './support/api';
import { expect, test } from './support/fixtures';

const PHOTO_PATH = 'dev/demo/vehicles/van-white.jpg';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
}

test.describe('in an empty workspace', () => {
  test.afterEach('archive the new assets', async () => {
    const api = await logInToApi('emptyWorkspaceManager');
    const body = { archived: true };
    for (const { id } of (await getData(api.GET('/vehicles'))).items) {
      await api.PATCH('/vehicles/{vehicle_id}', { params: { path: { vehicle_id: id } }, body });
    }
    for (const { id } of (await getData(api.GET('/devices'))).items) {
      await api.PATCH('/devices/{device_id}', { params: { path: { device_id: id } }, body });
    }
  });

  test('a new vehicle with a device is in Assets, and on the map after its first position', async ({
    page,
    openApp,
  }) => {
    await openApp('emptyWorkspaceManager');
    await page.getByRole('tab', { name: 'Assets' }).click();
    await expect(page.getByText('0 vehicles · 0 devices')).toBeVisible();

    await page.getByRole('button', { name: 'Add vehicle' }).last().click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Van 01');
    await page.getByRole('textbox', { name: 'Plate' }).fill('nrth 001');
    await pressButton(page, 'Save vehicle');

    await pressButton(page, 'Assign a tracker');
    await page.getByRole('button', { name: 'Add a new device' }).click();
    await page.getByRole('textbox', { name: 'IMEI' }).fill('86 123456 789012 3');
    await page.getByRole('textbox', { name: 'Model' }).fill('Bench tracker');
    await pressButton(page, 'Save device');
    await pressButton(page, 'Copy token');

    const ingestToken = await page.evaluate(() => navigator.clipboard.readText());
    const position = {
      ts: new Date().toISOString(),
      lat: 43.65,
      lon: -79.38,
      speedKmh: 42,
      ignition: true,
    };
    await getData(
      createApiClient(ingestToken).POST('/ingest/positions', { body: { positions: [position] } }),
    );
    await expect(page.getByText('Last contact')).toBeVisible();

    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Van 01 NRTH 001' })).toContainText('Online');

    await page.getByRole('tab', { name: 'Map' }).click();
    await expect(
      page.getByRole('button', { name: 'Van 01, Online', exact: true }),
    ).toBeInViewport();
  });
});

test('without a network, Vehicles shows cached data and disables edits', async ({
  page,
  context,
  openApp,
}) => {
  await openApp('manager');
  await page.getByRole('tab', { name: 'Assets' }).click();
  await page.getByRole('button', { name: 'Pickup 03 CPLM 930' }).waitFor();
  await page.getByRole('tab', { name: 'Dashboard' }).click();

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Assets' }).click();

  await expect(page.getByRole('alert')).toHaveText(/^Offline — data from \d\d:\d\d$/);
  await expect(page.getByRole('button', { name: 'Add vehicle' })).toBeDisabled();
  await pressButton(page, 'Pickup 03 CPLM 930');
  await expect(page.getByText('IMEI 350000000000031')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit vehicle' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Change assignment' })).toBeDisabled();
});

test('a chosen photo appears on the vehicle profile', async ({ page, tracker, openApp }) => {
  await openApp('manager', `/vehicles/${tracker.vehicle.id}`);
  await pressButton(page, 'Edit vehicle');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
  await pressButton(page, 'Save changes');

  await page.getByRole('button', { name: 'Edit vehicle' }).waitFor();
  // The profile draws the full-size photo over the list-size photo.
  await expect(page.locator('img[src^="blob:"]:visible')).toHaveCount(2);
});
