import { text } from 'node:stream/consumers';

import { getData, type ApiClient } from './support/api';
import { expect, test } from './support/fixtures';
import { buildUniqueName, type Tracker } from './support/tracker';
import { protectTrip, waitForFinishedTrip } from './support/trips';

/** 2.2 km north with one harsh braking. The last report confirms the stop. */
const REPORTS = [
  { minutesAgo: 30, lat: 43.72, speedKmh: 0 },
  { minutesAgo: 29, lat: 43.73, speedKmh: 40, event: 'harsh_brake' },
  { minutesAgo: 28, lat: 43.74, speedKmh: 0, ignition: false },
  { minutesAgo: 20, lat: 43.74, speedKmh: 0, ignition: false },
] as const;

/** Records a trip that a new operator drives. */
async function recordTrip(api: ApiClient, tracker: Tracker) {
  const operator = await getData(
    api.POST('/operators', { body: { name: buildUniqueName('Driver') } }),
  );
  await getData(
    api.PATCH('/vehicles/{vehicle_id}', {
      params: { path: { vehicle_id: tracker.vehicle.id } },
      body: { operatorId: operator.id },
    }),
  );
  await tracker.sendPositions(
    REPORTS.map(({ minutesAgo, ...fields }) => ({
      ts: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
      lon: -79.47,
      ...fields,
    })),
  );
  return { operator, trip: await waitForFinishedTrip(api, tracker.vehicle.id) };
}

test('a score leads to its event on the map', async ({ page, api, tracker, openApp }) => {
  const { operator } = await recordTrip(api, tracker);
  await openApp('inspector', '/behavior');

  await page.getByRole('button', { name: operator.name }).click();
  await page.getByRole('img', { name: 'Score 94 of 100' }).first().waitFor();
  await page.getByRole('button', { name: /Harsh braking.*−6\.0/ }).click();

  await expect(page.getByLabel(`${tracker.vehicle.name} at the time of the alert`)).toBeVisible();
});

test('an inspector plays a protected trip from the dashboard', async ({
  page,
  api,
  tracker,
  openApp,
}) => {
  const { trip } = await recordTrip(api, tracker);
  const reason = await protectTrip(api, trip.id);
  await openApp('inspector');

  await page.getByRole('button', { name: reason }).click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test("a report's CSV has a recorded trip", async ({ page, api, tracker, openApp }) => {
  const { name, plate } = tracker.vehicle;
  await recordTrip(api, tracker);
  await openApp('inspector', '/reports');

  await page.getByRole('button', { name: 'Share' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save or open in an app' }).click();

  expect(await text(await (await download).createReadStream())).toMatch(
    new RegExp(`${name},${plate},.*,1,2\\.2,`),
  );
});

test('an inspector e-mails a report to a manager', async ({ page, openApp }) => {
  await openApp('inspector', '/reports');

  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('button', { name: 'E-mail to teammates' }).click();
  await page.getByRole('checkbox', { name: 'Maya Okafor' }).click();
  await page.getByRole('button', { name: 'Send to 1 person' }).click();

  await expect(page.getByText('Report sent to 1 person')).toBeVisible();
});
