import { text } from 'node:stream/consumers';

import { getData, type ApiClient } from './support/api';
import { expect, test } from './support/fixtures';
import { buildUniqueName, type Tracker } from './support/tracker';

/** 2.2 km north with one harsh braking. The last report confirms the stop. */
const REPORTS = [
  { minutesAgo: 30, lat: 43.72, speedKmh: 0 },
  { minutesAgo: 29, lat: 43.73, speedKmh: 40, event: 'harsh_brake' },
  { minutesAgo: 28, lat: 43.74, speedKmh: 0, ignition: false },
  { minutesAgo: 20, lat: 43.74, speedKmh: 0, ignition: false },
] as const;

/** Gives the vehicle an expired document and a protected trip. Returns the trip's operator. */
async function createHistory(api: ApiClient, { vehicle, sendPositions }: Tracker) {
  const vehicleId = vehicle.id;
  const operator = await getData(
    api.POST('/operators', { body: { name: buildUniqueName('Driver') } }),
  );
  await getData(
    api.PATCH('/vehicles/{vehicle_id}', {
      params: { path: { vehicle_id: vehicleId } },
      body: { operatorId: operator.id },
    }),
  );
  await getData(
    api.POST('/compliance', { body: { vehicleId, kind: 'inspection', expiresOn: '2021-01-01' } }),
  );
  await sendPositions(
    REPORTS.map(({ minutesAgo, ...fields }) => ({
      ts: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
      lon: -79.47,
      ...fields,
    })),
  );

  const listTrips = () => getData(api.GET('/trips', { params: { query: { vehicleId } } }));
  await expect.poll(listTrips).toMatchObject({ items: [{ end: expect.any(String) }] });
  const params = { path: { trip_id: (await listTrips()).items[0].id } };
  const body = { protected: true, reason: `Claim for ${vehicle.name}` };
  await getData(api.PATCH('/trips/{trip_id}', { params, body }));
  return operator;
}

test('an inspector reviews documents, a score, a protected trip and a report', async ({
  page,
  api,
  tracker,
  openApp,
}) => {
  const operator = await createHistory(api, tracker);
  const { name, plate } = tracker.vehicle;
  const getButton = (label: string | RegExp) => page.getByRole('button', { name: label });
  await openApp('inspector');

  await test.step('Compliance lists the expired document', async () => {
    await page.getByRole('tab', { name: 'Compliance' }).click();
    await page.getByRole('heading', { name: 'Expired' }).waitFor();
    await expect(page.getByText(`${name} · 1 Jan 2021`).last()).toBeVisible();
  });

  await test.step('the score leads to its event on the map', async () => {
    await page.getByRole('tab', { name: 'Behavior' }).click();
    await getButton(operator.name).click();
    await page.getByRole('img', { name: 'Score 94 of 100' }).first().waitFor();
    await getButton(/Harsh braking.*−6\.0/).click();
    await expect(page.getByLabel(`${name} at the time of the alert`)).toBeVisible();
  });

  await test.step('the dashboard leads to the protected trip', async () => {
    await page.goto('/');
    await getButton(`Claim for ${name}`).click();
    await getButton(/^Play$/).click();
    await expect(getButton('Pause')).toBeVisible();
  });

  await test.step("the report's CSV has the trip", async () => {
    await page.goto('/more');
    await getButton('Reports').click();
    await getButton('Share').click();
    const download = page.waitForEvent('download');
    await getButton('Save or open in an app').click();
    expect(await text(await (await download).createReadStream())).toMatch(
      new RegExp(`${name},${plate},.*,1,2\\.2,`),
    );
  });
});

test('an inspector e-mails a report to a manager', async ({ page, openApp }) => {
  await openApp('inspector', '/reports');

  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('button', { name: 'E-mail to teammates' }).click();
  await page.getByRole('checkbox', { name: 'Maya Okafor' }).click();
  await page.getByRole('button', { name: 'Send to 1 person' }).click();

  await expect(page.getByText('Report sent to 1 person')).toBeVisible();
});
