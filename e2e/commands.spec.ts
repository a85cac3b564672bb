import { expect, test } from './support/fixtures';
import type { Tracker } from './support/tracker';

const STATIONARY_POSITION = { lat: 43.66, lon: -79.37, speedKmh: 0 };
const LOCK_BUTTON = { name: /^Lock engine/ };

/** Reports a position, and confirms the commands that the response delivers. */
async function executeCommands(tracker: Tracker, response: string) {
  const { commands } = await tracker.sendPositions([STATIONARY_POSITION]);
  await tracker.sendCommandResults(commands.map(({ id }) => ({ id, success: true, response })));
}

test('a dispatcher is not offered engine lock', async ({ page, tracker, openApp }) => {
  await openApp('dispatcher', `/vehicles/${tracker.vehicle.id}`);

  await page.getByRole('button', { name: 'Commands' }).click();

  await expect(page.getByRole('button', { name: 'Request status' })).toBeVisible();
  await expect(page.getByRole('button', { name: /lock engine/i })).toHaveCount(0);
});

test('a manager locks and unlocks a stationary vehicle', async ({ page, tracker, openApp }) => {
  await openApp('manager', `/vehicles/${tracker.vehicle.id}/commands`);
  await page.getByRole('button', LOCK_BUTTON).click();
  await tracker.sendPositions([STATIONARY_POSITION]);
  await expect(page.getByRole('dialog')).toContainText('Standing, 0 km/h');

  await page.getByRole('dialog').getByRole('button', LOCK_BUTTON).click();
  await expect(page.getByText('Queued')).toBeVisible();
  await executeCommands(tracker, 'Relay on');
  await expect(page.getByText('Tracker replied: Relay on')).toBeVisible();
  await expect(page.getByText('Engine locked')).toBeVisible();

  await page.getByRole('button', { name: 'Unlock engine' }).click();
  await expect(page.getByText('Queued')).toBeVisible();
  await executeCommands(tracker, 'Relay off');
  await expect(page.getByText('Engine locked')).toBeHidden();
});

test('the server refuses to lock a moving vehicle', async ({ page, tracker, openApp }) => {
  await tracker.sendPositions([{ ...STATIONARY_POSITION, speedKmh: 42 }]);
  await openApp('manager', `/vehicles/${tracker.vehicle.id}/commands`);
  await page.getByRole('button', LOCK_BUTTON).click();

  await page.getByRole('dialog').getByRole('button', LOCK_BUTTON).click();

  await expect(page.getByRole('dialog')).toContainText('Not locked: the vehicle is moving.');
});
