import type { Locator, Page } from '@playwright/test';

import type { ApiClient } from './support/api';
import { expect, test } from './support/fixtures';
import { buildUniqueName, type Tracker } from './support/tracker';
import { protectTrip, waitForFinishedTrip } from './support/trips';

/** 1.1 km north, then 1.6 km east, at one fix a minute. The last report confirms the stop. */
const REPORTS = [
  { minute: 0, lat: 43.7, lon: -79.45, speedKmh: 0 },
  { minute: 1, lat: 43.705, lon: -79.45, speedKmh: 33 },
  { minute: 2, lat: 43.71, lon: -79.45, speedKmh: 33 },
  { minute: 3, lat: 43.71, lon: -79.44, speedKmh: 48 },
  { minute: 4, lat: 43.71, lon: -79.43, speedKmh: 0, ignition: false },
  { minute: 10, lat: 43.71, lon: -79.43, speedKmh: 0, ignition: false },
];
const MAX_PATH_DISTANCE_PX = 2;

/** Records a trip at 17:00 UTC yesterday, which has the same date in the demo workspace. */
async function recordTrip(api: ApiClient, tracker: Tracker) {
  const date = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
  const startTimeMs = Date.parse(`${date}T17:00Z`);
  await tracker.sendPositions(
    REPORTS.map(({ minute, ...fields }) => ({
      ts: new Date(startTimeMs + minute * 60_000).toISOString(),
      ...fields,
    })),
  );

  const trip = await waitForFinishedTrip(api, tracker.vehicle.id);
  return { trip, listUrl: `/trips?vehicleId=${trip.vehicleId}&date=${date}` };
}

async function openTrip(page: Page) {
  await page.getByRole('button', { name: '2.7 km · 4 min · max 48 km/h' }).click();
}

function getCenter(marker: Locator) {
  return marker.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

// The camera then has no animation, so marker positions can be compared on the screen.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test("playback follows the path and ends at the trip's distance", async ({
  page,
  api,
  tracker,
  openApp,
}) => {
  const { listUrl } = await recordTrip(api, tracker);
  await openApp('dispatcher', listUrl);
  await openTrip(page);
  const getMarker = (name: string) => page.getByRole('button', { name, exact: true });

  await page.getByRole('tab', { name: '60×' }).click();
  await page.getByRole('button', { name: 'Play' }).click();
  const markerCenters = [];
  while (await page.getByRole('button', { name: 'Pause' }).isVisible()) {
    markerCenters.push(await getCenter(getMarker(tracker.vehicle.name)));
  }

  const start = await getCenter(getMarker('Start'));
  const stop = await getCenter(getMarker('Stop'));
  const legs = markerCenters.map(({ x, y }) => {
    if (Math.abs(x - start.x) <= MAX_PATH_DISTANCE_PX) return 'north';
    return Math.abs(y - stop.y) <= MAX_PATH_DISTANCE_PX ? 'east' : 'off the path';
  });
  expect([...new Set(legs)]).toEqual(['north', 'east']);
  expect(await getCenter(getMarker(tracker.vehicle.name))).toEqual(stop);
  await expect(page.getByLabel('Playback position')).toContainText(':04:00 · 2.7 km');
});

test('dragging the speed chart seeks', async ({ page, api, tracker, openApp }) => {
  const { listUrl } = await recordTrip(api, tracker);
  await openApp('inspector', listUrl);
  await openTrip(page);
  const scrubber = page.getByLabel('Playback position');

  await scrubber.dragTo(scrubber, { sourcePosition: { x: 20, y: 40 }, steps: 5 });

  await expect(scrubber).toContainText(':02:00 · 1.1 km');
});

test('a trip that a manager protects appears in Protected Trips', async ({
  page,
  api,
  tracker,
  openApp,
}) => {
  const { listUrl } = await recordTrip(api, tracker);
  const reason = buildUniqueName('Claim');
  const sheet = page.getByRole('dialog');
  await openApp('manager', listUrl);
  await openTrip(page);

  await page.getByRole('button', { name: 'Protect trip' }).click();
  await sheet.getByLabel('Reason (optional)').fill(reason);
  await sheet.getByRole('button', { name: 'Protect trip' }).click();
  await page.getByText('Trip protected').waitFor();
  await page.goto('/protected-trips');

  await expect(
    page.getByRole('button', { name: `${reason} Protected by Maya Okafor` }),
  ).toBeVisible();
});

test('a trip leaves Protected Trips when its protection is removed', async ({
  page,
  api,
  tracker,
  openApp,
}) => {
  const { trip } = await recordTrip(api, tracker);
  const reason = await protectTrip(api, trip.id);
  await openApp('manager', '/protected-trips');
  await page.getByRole('button', { name: reason }).click();

  await page.getByRole('button', { name: 'Remove protection' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove protection' }).click();
  await page.getByText('Protection removed').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('heading', { name: 'Protected Trips' }).waitFor();
  await expect(page.getByText(reason)).toBeHidden();
});

test('a dispatcher sees only the summary of a protected trip', async ({
  page,
  api,
  tracker,
  openApp,
}) => {
  const { trip, listUrl } = await recordTrip(api, tracker);
  await protectTrip(api, trip.id);
  await openApp('dispatcher', listUrl);

  await openTrip(page);

  await expect(page.getByText('This trip is protected')).toBeVisible();
  await expect(page.getByText('2.7 km', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play' })).toBeHidden();
});
