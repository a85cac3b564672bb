import type { Page } from '@playwright/test';

import { getData, type ApiClient } from './support/api';
import { expect, test } from './support/fixtures';
import { buildUniqueName, createTracker } from './support/tracker';

const METERS_PER_DEGREE_OF_LATITUDE = 111_200;

async function openNewGeofence(page: Page, name: string) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Geofences' }).click();
  await page.getByRole('button', { name: 'Add geofence' }).click();
  // Focusing a field while the panel slides in would scroll the panel over the map.
  await expect(page.getByRole('button', { name: 'Save geofence' })).toBeInViewport();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
}

async function tapMap(page: Page, x: number, y: number) {
  await page.getByTestId('map-view').click({ position: { x, y } });
}

async function findGeofence(api: ApiClient, name: string) {
  const { items } = await getData(api.GET('/geofences'));
  return items.find((geofence) => geofence.name === name);
}

// Without a located vehicle, the editor would open on the whole world.
test.beforeEach(async ({ api }) => {
  const tracker = await createTracker(api);
  await tracker.sendPositions([{ lat: 43.66, lon: -79.39, ignition: false }]);
});

test('a polygon with crossing edges cannot be saved', async ({ page, api, openApp }) => {
  const name = buildUniqueName('Yard');
  await openApp('manager');
  await openNewGeofence(page, name);
  await page.getByRole('tab', { name: 'Polygon' }).click();
  await tapMap(page, 100, 220);
  await tapMap(page, 280, 380);
  await tapMap(page, 280, 220);
  await tapMap(page, 100, 380);

  await page.getByRole('button', { name: 'Save geofence' }).click();

  await expect(page.getByRole('alert').filter({ hasText: "Edges can't cross" })).toBeVisible();
  expect(await findGeofence(api, name)).toBeUndefined();
});

test('a tracker that enters a drawn circle raises an alert', async ({
  page,
  api,
  tracker,
  openApp,
}) => {
  const name = buildUniqueName('Yard');
  await openApp('manager');
  await openNewGeofence(page, name);
  await page.getByRole('radio', { name: 'Restricted' }).click();
  await tapMap(page, 100, 220);
  const radiusField = page.getByRole('textbox', { name: 'Radius' });
  await page.getByRole('img', { name: 'Edge of the circle' }).hover({ force: true });
  const initialRadius = await radiusField.inputValue();
  await page.mouse.down();
  await page.mouse.move(105, 220, { steps: 5 });
  await page.mouse.up();
  await expect(radiusField).not.toHaveValue(initialRadius);
  await page.getByRole('button', { name: 'Save geofence' }).click();
  await expect(page.getByText(`${name} saved`)).toBeVisible();

  const { center, radiusM } = (await findGeofence(api, name)) ?? {};
  if (!center || !radiusM) throw new Error(`geofence ${name} was not saved as a circle`);
  const outsideLat = center.lat + (radiusM + 100) / METERS_PER_DEGREE_OF_LATITUDE;
  const insideLat = center.lat + (radiusM - 40) / METERS_PER_DEGREE_OF_LATITUDE;
  await tracker.sendPositions(
    [outsideLat, insideLat].map((lat) => ({ lat, lon: center.lon, speedKmh: 50 })),
  );

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(page.getByRole('button', { name: `Entered ${name}` }).first()).toContainText(
    tracker.vehicle.name,
  );
});
