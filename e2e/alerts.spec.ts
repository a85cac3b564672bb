import { getData } from './support/api';
import { expect, test } from './support/fixtures';
import { createRestrictedGeofence } from './support/geofences';
import { createTracker } from './support/tracker';

/** Outside the demo city, so that the alert shows coordinates instead of an address. */
const GEOFENCE_CENTER = { lat: 44.5, lon: -80.2 };
const POINT_OUTSIDE_GEOFENCE = { lat: 44.502, lon: -80.2 };
const EVENT_POSITION = { lat: 43.72, lon: -79.3 };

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

  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await expect(page.getByText('Acknowledged', { exact: true })).toBeVisible();
});

test('filtering to critical and one vehicle lists and acknowledges only those alerts', async ({
  page,
  api,
  tracker,
  openApp,
}) => {
  const otherTracker = await createTracker(api);
  async function listUnacknowledgedKinds(vehicleId: string) {
    const query = { vehicleId, unacknowledgedOnly: true };
    const { items } = await getData(api.GET('/alerts', { params: { query } }));
    return items.map(({ kind }) => kind);
  }
  await otherTracker.sendPositions([{ ...EVENT_POSITION, event: 'power_cut' }]);
  await tracker.sendPositions([
    { ...EVENT_POSITION, event: 'harsh_brake' },
    { ...EVENT_POSITION, event: 'sos' },
  ]);
  await expect.poll(() => listUnacknowledgedKinds(tracker.vehicle.id)).toHaveLength(2);
  await openApp('dispatcher');
  await page.getByRole('tab', { name: 'Alerts' }).click();
  const rows = page.getByTestId('alert-list').getByRole('button', { name: /\d\d:\d\d/ });
  await rows.filter({ hasText: otherTracker.vehicle.name }).waitFor();

  await page.getByRole('button', { name: 'Severity' }).click();
  await page.getByRole('checkbox', { name: 'Critical' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('button', { name: 'Vehicle', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByPlaceholder('Search name or plate')
    .fill(tracker.vehicle.plate);
  await page.getByRole('radio', { name: tracker.vehicle.name }).click();

  await expect(rows).toContainText(['SOS button pressed']);
  await expect(rows).toHaveCount(1);

  await page.getByRole('button', { name: 'Acknowledge all' }).click();
  await page.getByRole('button', { name: 'Acknowledge 1 alert' }).click();
  await expect.poll(() => listUnacknowledgedKinds(tracker.vehicle.id)).toEqual(['harsh_brake']);
});
