import type { Page } from '@playwright/test';

import { getData, type ApiClient } from './support/api';
import { expect, test } from './support/fixtures';
import { createRestrictedGeofence } from './support/geofences';
import { createTracker, type Tracker } from './support/tracker';

/** Outside the demo city, so that the alert shows coordinates instead of an address. */
const GEOFENCE_CENTER = { lat: 44.5, lon: -80.2 };
const POINT_OUTSIDE_GEOFENCE = { lat: 44.502, lon: -80.2 };
const EVENT_POSITION = { lat: 43.72, lon: -79.3 };

function getAlertRows(page: Page) {
  return page.getByTestId('alert-list').getByRole('button', { name: /\d\d:\d\d/ });
}

async function listUnacknowledgedKinds(api: ApiClient, { vehicle }: Tracker) {
  const query = { vehicleId: vehicle.id, unacknowledgedOnly: true };
  const { items } = await getData(api.GET('/alerts', { params: { query } }));
  return items.map(({ kind }) => kind);
}

test('a restricted-zone entry notifies, and a tap opens the map at that point', async ({
  page,
  api,
  tracker,
  openApp,
}) => {
  const geofenceName = await createRestrictedGeofence(api, GEOFENCE_CENTER);
  // After the first check, an alert notifies even if the socket is still connecting.
  const firstCheck = page.waitForResponse('**/notifications/missed-alerts', { timeout: 0 });
  await openApp('dispatcher');
  await firstCheck;

  await tracker.sendPositions([POINT_OUTSIDE_GEOFENCE, GEOFENCE_CENTER]);
  await page
    .getByRole('button', { name: `${tracker.vehicle.name}: Entered ${geofenceName} Critical` })
    .click();

  await expect(
    page.getByLabel(`${tracker.vehicle.name} at the time of the alert`),
  ).toBeInViewport();
  await expect(page.getByText('44.5000, -80.2000', { exact: true })).toBeVisible();
});

test.describe('filtered to critical alerts of one vehicle', () => {
  test.beforeEach(async ({ page, api, tracker, openApp }) => {
    const otherTracker = await createTracker(api);
    await otherTracker.sendPositions([{ ...EVENT_POSITION, event: 'power_cut' }]);
    await tracker.sendPositions([
      { ...EVENT_POSITION, event: 'harsh_brake' },
      { ...EVENT_POSITION, event: 'sos' },
    ]);
    await expect.poll(() => listUnacknowledgedKinds(api, tracker)).toHaveLength(2);
    await openApp('dispatcher', '/alerts');
    await getAlertRows(page).filter({ hasText: otherTracker.vehicle.name }).waitFor();

    await page.getByRole('button', { name: 'Severity' }).click();
    await page.getByRole('checkbox', { name: 'Critical' }).click();
    await page.getByRole('button', { name: 'Apply' }).click();
    await page.getByRole('button', { name: 'Vehicle', exact: true }).click();
    await page
      .getByRole('dialog')
      .getByPlaceholder('Search name or plate')
      .fill(tracker.vehicle.plate);
    await page.getByRole('radio', { name: tracker.vehicle.name }).click();
  });

  test('the list holds only those alerts', async ({ page }) => {
    await expect(getAlertRows(page)).toHaveText([/SOS button pressed/]);
  });

  test('Acknowledge all covers only those alerts', async ({ page, api, tracker }) => {
    await page.getByRole('button', { name: 'Acknowledge all' }).click();
    await page.getByRole('button', { name: 'Acknowledge 1 alert' }).click();

    await expect.poll(() => listUnacknowledgedKinds(api, tracker)).toEqual(['harsh_brake']);
  });
});

test('a dispatcher acknowledges an alert', async ({ page, api, tracker, openApp }) => {
  await tracker.sendPositions([{ ...EVENT_POSITION, event: 'harsh_brake' }]);
  await expect.poll(() => listUnacknowledgedKinds(api, tracker)).toHaveLength(1);
  await openApp('dispatcher', `/alerts?vehicleId=${tracker.vehicle.id}`);
  await getAlertRows(page).click();

  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();

  await expect(page.getByText('Acknowledged', { exact: true })).toBeVisible();
});
