import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { buildAlert, mockAlerts } from '@dev/mock-api/data/alerts';
import { buildLatestPosition, buildVehicle, mockVehicles } from '@dev/mock-api/data/vehicles';
import { pullToRefresh, setNetworkConnected } from '@test/device-events';
import { emitSocketMessage } from '@test/fake-web-socket';
import { pressButton, pressByRole } from '@test/interactions';
import { failRequests, mockServer } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

it('counts online and idle vehicles as active', async () => {
  await renderScreen('Dashboard');

  expect(await screen.findByText('2 of 3')).toBeVisible();
});

it.each([
  ['km', '1,284 km'],
  ['mi', '798 mi'],
] as const)("shows today's distance in %s", async (distanceUnit, expectedText) => {
  await renderScreen('Dashboard', { deviceSettings: { distanceUnit } });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it.each([
  ['manager', 'Alerts today'],
  ['dispatcher', /\d alerts need attention/],
  ['operator', 'Trips today'],
  ['custodian', 'Your vehicles'],
  ['inspector', '8,384 km'],
] as const)('shows the widgets of role %s', async (role, expectedText) => {
  await renderScreen('Dashboard', { role });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it.each(['670', '1.3k'])("labels a bar of the inspector's week with %s", async (expectedLabel) => {
  await renderScreen('Dashboard', { role: 'inspector' });

  expect(await screen.findByText(expectedLabel)).toBeVisible();
});

it('shows an alert from the socket without a refresh', async () => {
  await renderScreen('Dashboard');
  await screen.findByText('Entered Rail Yard');
  const alert = buildAlert({ id: 'alert-new', kind: 'sos' });
  mockAlerts.value.unshift(alert);

  await emitSocketMessage({ type: 'alerts', alerts: [alert] });

  expect(await screen.findByText('SOS button pressed')).toBeVisible();
});

it.each([
  ['newer', '2100-01-01T00:00:00Z', 'Laird Dr, Leaside'],
  ['older', '2000-01-01T00:00:00Z', 'Spadina Ave, Downtown'],
])(
  'shows the latest address when the socket position is %s',
  async (_, updatedAt, expectedAddress) => {
    await renderScreen('Dashboard');
    await screen.findByText('Spadina Ave, Downtown');
    const position = buildLatestPosition({ updatedAt, address: 'Laird Dr, Leaside' });

    await emitSocketMessage({ type: 'positions', positions: [position] });

    expect(screen.getByText(expectedAddress)).toBeVisible();
  },
);

it('ignores socket positions while another tab is focused', async () => {
  await renderScreen('Dashboard');
  await screen.findByText('Spadina Ave, Downtown');
  await pressByRole('tab', 'More');
  const position = buildLatestPosition({ updatedAt: '2100-01-01T00:00:00Z', address: 'Laird Dr' });

  await emitSocketMessage({ type: 'positions', positions: [position] });

  expect(screen.getByText('Spadina Ave, Downtown', { hidden: true })).toBeOnTheScreen();
});

it('opens the snapshot from a vehicle card', async () => {
  const { navigation } = await renderScreen('Dashboard');

  await fireEventAsync.press(await screen.findByText('Spadina Ave, Downtown'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'LiveMap',
    params: { vehicleId: 'vehicle-1' },
  });
});

it('opens the map from the search button', async () => {
  const { navigation } = await renderScreen('Dashboard');

  await pressButton('Search vehicles');

  expect(navigation.getCurrentRoute()?.name).toBe('LiveMap');
});

it('opens playback of a recent protected trip for an inspector', async () => {
  const { navigation } = await renderScreen('Dashboard', { role: 'inspector' });

  await pressButton(/Insurance claim/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TripPlayback',
    params: { tripId: 'trip-2' },
  });
});

it('replaces the figures of an empty workspace with an invitation to add a vehicle', async () => {
  mockVehicles.value = [];

  await renderScreen('Dashboard');

  expect(await screen.findByText('No vehicles yet — add one in Assets')).toBeVisible();
  expect(screen.queryByText(/Active vehicles|Distance today/)).toBeNull();
});

it('reloads on pull-to-refresh', async () => {
  await renderScreen('Dashboard');
  await screen.findByText('2 of 3');
  mockVehicles.value = [buildVehicle()];

  await pullToRefresh();

  expect(await screen.findByText('1 of 1')).toBeVisible();
});

it('loads the content on Retry after a failure', async () => {
  failRequests('get', '/dashboard');
  await renderScreen('Dashboard');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockServer.resetHandlers();

  fireEvent.press(retryButton);

  expect(await screen.findByText('2 of 3')).toBeVisible();
});

it('keeps the content when a refresh fails', async () => {
  await renderScreen('Dashboard');
  await screen.findByText('2 of 3');
  failRequests('get', '/dashboard');

  await pullToRefresh();

  await screen.findByText(/Couldn't refresh/);
  expect(screen.getByText('2 of 3')).toBeVisible();
});

it('shows the offline banner above cached content', async () => {
  await renderScreen('Dashboard');
  await screen.findByText('2 of 3');

  await setNetworkConnected(false);

  expect(screen.getByText('Offline — data from 14:22')).toBeVisible();
  expect(screen.getByText('2 of 3')).toBeVisible();
});
