import { expect, test } from './support/fixtures';
import { createRestrictedGeofence } from './support/geofences';

const GEOFENCE_CENTER = { lat: 43.67, lon: -79.42 };
const POINT_OUTSIDE_GEOFENCE = { lat: 43.672, lon: -79.42 };

/** Shorter than the 10 s poll, so that only the socket can deliver the update in time. */
const SOCKET_TIMEOUT_MS = 7000;

test('a search by plate leads to the snapshot', async ({ page, tracker, openApp }) => {
  await tracker.sendPositions([{ ...POINT_OUTSIDE_GEOFENCE, speedKmh: 42, satellites: 11 }]);
  await openApp('manager');
  await page.getByRole('tab', { name: 'Map' }).click();

  await page.getByPlaceholder('Search name, plate or operator').fill(tracker.vehicle.plate);
  await page
    .getByRole('button', { name: tracker.vehicle.name })
    .filter({ hasText: 'km/h' })
    .click();

  await expect(page.getByText('11 satellites')).toBeVisible();
});

test('a restricted-zone alert reaches the open dashboard', async ({
  page,
  api,
  tracker,
  openApp,
}) => {
  const geofenceName = await createRestrictedGeofence(api, GEOFENCE_CENTER);
  await tracker.sendPositions([
    { ...POINT_OUTSIDE_GEOFENCE, ts: new Date(Date.now() - 20_000).toISOString() },
  ]);
  await openApp('manager');
  await page.getByText('Latest events').waitFor();

  await tracker.sendPositions([{ ...GEOFENCE_CENTER, speedKmh: 30 }]);

  await expect(page.getByText(`Entered ${geofenceName}`, { exact: true })).toBeVisible({
    timeout: SOCKET_TIMEOUT_MS,
  });
});
