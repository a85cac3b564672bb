import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockDevices } from '@dev/mock-api/data/devices';
import { mockOperators } from '@dev/mock-api/data/operators';
import { buildLatestPosition, buildVehicle, mockVehicles } from '@dev/mock-api/data/vehicles';
import { http } from '@dev/mock-api/http';
import { pullToRefresh, setNetworkConnected } from '@test/device-events';
import { emitSocketMessage } from '@test/fake-web-socket';
import { fillField, pressButton, pressByRole } from '@test/interactions';
import { disconnectApi, failRequests, mockServer, recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

const SEARCH_LABEL = 'Search name or plate';

async function renderLoadedAssets(options?: Parameters<typeof renderScreen<'Assets'>>[1]) {
  await renderScreen('Assets', options);
  await screen.findByText('Van 07');
}

async function disconnectNetwork() {
  disconnectApi();
  await setNetworkConnected(false);
}

function waitUntilRemoved(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

it('counts the assets in the header', async () => {
  await renderLoadedAssets();

  expect(await screen.findByText('3 vehicles · 3 devices · 3 operators')).toBeOnTheScreen();
});

it('searches once, after typing pauses', async () => {
  await renderLoadedAssets();
  const requests = recordRequests('get', '/vehicles');

  await fillField(SEARCH_LABEL, 'tr');
  await fillField(SEARCH_LABEL, 'truck ');
  await waitUntilRemoved('Van 07');

  expect(requests.map(({ query }) => query.search)).toEqual(['truck']);
});

it.each([
  { tab: 'Vehicles', option: 'Idle', expectedText: 'Truck 12', removedText: 'Van 07' },
  {
    tab: 'Devices',
    option: 'Unassigned',
    expectedText: 'Concox GT06N',
    removedText: '350000000000071',
  },
  { tab: 'Operators', option: 'Custodian', expectedText: 'Carla Mendes', removedText: 'Dev Raman' },
])('filters $tab by $option', async ({ tab, option, expectedText, removedText }) => {
  await renderScreen('Assets');
  await pressByRole('tab', tab);
  await screen.findByText(removedText);

  await pressButton('Filters');
  await pressByRole('radio', option);
  await waitUntilRemoved(removedText);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('offers to clear a search without matches', async () => {
  await renderLoadedAssets();
  await fillField(SEARCH_LABEL, 'tractor');

  await pressButton('Clear filters');

  expect(await screen.findByText('Van 07')).toBeOnTheScreen();
});

it('appends the next page at the end of the list', async () => {
  mockServer.use(
    http.get('/vehicles', ({ query, response }) =>
      response(200).json(
        query.get('cursor')
          ? { items: [buildVehicle({ id: 'vehicle-51', name: 'Van 51' })], nextCursor: null }
          : { items: [buildVehicle()], nextCursor: 'page-2' },
      ),
    ),
  );
  await renderLoadedAssets();

  fireEvent(screen.getByText('Van 07'), 'endReached');

  expect(await screen.findByText('Van 51')).toBeOnTheScreen();
});

it('reloads the vehicles on pull-to-refresh', async () => {
  await renderLoadedAssets();
  mockVehicles.value[0].name = 'Van 70';

  await pullToRefresh();

  expect(await screen.findByText('Van 70')).toBeOnTheScreen();
});

it('reloads the devices on pull-to-refresh', async () => {
  await renderScreen('Assets');
  await pressByRole('tab', 'Devices');
  await screen.findByText('Concox GT06N');
  mockDevices.value[0].model = 'Teltonika FMC130';

  await pullToRefresh();

  expect(await screen.findByText('Teltonika FMC130')).toBeOnTheScreen();
});

it('reloads the operators on pull-to-refresh', async () => {
  await renderScreen('Assets');
  await pressByRole('tab', 'Operators');
  await screen.findByText('Carla Mendes');
  mockOperators.value[0].name = 'Dev Ramanathan';

  await pullToRefresh();

  expect(await screen.findByText('Dev Ramanathan')).toBeOnTheScreen();
});

it('updates an address from the socket', async () => {
  await renderLoadedAssets();

  await emitSocketMessage({
    type: 'positions',
    positions: [buildLatestPosition({ address: 'King St W', updatedAt: '2027-01-08T19:23:00Z' })],
  });

  expect(await screen.findByText('King St W')).toBeOnTheScreen();
});

it.each([
  ['manager', /^Add a vehicle, then/],
  ['custodian', /^Ask your fleet manager/],
] as const)('tells a %s without vehicles what to do next', async (role, expectedText) => {
  mockVehicles.value = [];

  await renderScreen('Assets', { role });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('omits the add button for a dispatcher', async () => {
  await renderLoadedAssets({ role: 'dispatcher' });

  expect(screen.queryByRole('button', { name: 'Add vehicle' })).toBeNull();
});

it('retries a failed load', async () => {
  failRequests('get', '/vehicles', { once: true });
  await renderScreen('Assets');

  await pressButton('Retry');

  expect(await screen.findByText('Van 07')).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(async () => {
    await renderLoadedAssets();
    await disconnectNetwork();
  });

  it('keeps the list under a banner', () => {
    expect(screen.getByText('Offline — data from 14:22')).toBeOnTheScreen();
    expect(screen.getByText('Van 07')).toBeOnTheScreen();
  });

  it('disables adding', () => {
    expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeDisabled();
  });

  it('searches the cached list', async () => {
    await fillField(SEARCH_LABEL, 'ax-412');
    await waitUntilRemoved('Van 07');

    expect(screen.getByText('Truck 12')).toBeOnTheScreen();
  });

  it('opens a profile from the cached list', async () => {
    await pressButton(/Van 07/);

    expect(await screen.findByText('IMEI 350000000000071')).toBeOnTheScreen();
  });

  it.each(['Edit vehicle', 'Archive vehicle'])('disables "%s" on a profile', async (name) => {
    await pressButton(/Van 07/);

    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });
});
