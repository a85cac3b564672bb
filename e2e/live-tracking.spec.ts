import { getCredentials } from './support/api';
import { expect, submitSignInForm, test } from './support/fixtures';
import { createRestrictedGeofence } from './support/geofences';

const GEOFENCE_CENTER = { lat: 43.67, lon: -79.42 };
const POINT_OUTSIDE_GEOFENCE = { lat: 43.672, lon: -79.42 };

/** Shorter than the 10 s poll, so that only the socket can deliver the update in time. */
const SOCKET_TIMEOUT_MS = 7000;

test('a manager opens a snapshot, then sees a restricted-zone alert arrive', async ({
  page,
  api,
  tracker,
}) => {
  const geofenceName = await createRestrictedGeofence(api, GEOFENCE_CENTER);
  const ts = new Date(Date.now() - 20_000).toISOString();
  await tracker.sendPositions([{ ...POINT_OUTSIDE_GEOFENCE, ts, speedKmh: 42, satellites: 11 }]);
  await submitSignInForm(page, getCredentials('manager'));

  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByPlaceholder('Search name, plate or operator').fill(tracker.vehicle.plate);
  await page
    .getByRole('button', { name: tracker.vehicle.name })
    .filter({ hasText: 'km/h' })
    .click();
  await expect(page.getByText('11 satellites')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await tracker.sendPositions([{ ...GEOFENCE_CENTER, speedKmh: 30 }]);

  await expect(page.getByText(`Entered ${geofenceName}`, { exact: true })).toBeVisible({
    timeout: SOCKET_TIMEOUT_MS,
  });
});
