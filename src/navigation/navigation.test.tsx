import { useRoute } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app';
import { Button, Text } from '@/components/ui';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { storedSession } from '@/services/session-store';
import type { Role } from '@/types/api';
import { buildCurrentUser, createMockSession } from '@dev/mock-api/data/sessions';
import { http } from '@dev/mock-api/http';
import { pressButton } from '@test/interactions';
import { mockServer } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';
import { createTestServices } from '@test/services';

import { ROUTES } from './routes';
import { SCREENS } from './screens';

function StubScreen() {
  const route = useRoute();
  const openScreen = useOpenScreen();
  return (
    <>
      <Text>{`${route.name} ${JSON.stringify(route.params ?? {})}`}</Text>
      <Button label="Open trips" onPress={() => openScreen('Trips', { vehicleId: 'v1' })} />
      <Button label="Open map" onPress={() => openScreen('LiveMap', { vehicleId: 'v1' })} />
    </>
  );
}

ROUTES.forEach(({ name }) => {
  SCREENS[name] = StubScreen;
});

it.each<[Role, string[]]>([
  ['manager', ['Dashboard', 'Alerts', 'Map', 'Assets', 'More']],
  ['operator', ['Dashboard', 'Alerts', 'Map', 'Trips', 'Profile']],
  ['inspector', ['Dashboard', 'Compliance', 'Trips', 'Behavior', 'More']],
])('shows the tabs of role %s', async (role, expectedLabels) => {
  mockServer.use(
    http.get('/alerts/summary', ({ response }) => response(200).json({ unacknowledgedCount: 0 })),
  );

  await renderScreen('Dashboard', { role });

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(
    expectedLabels,
  );
});

it('caps the badge of the Alerts tab at 99', async () => {
  mockServer.use(
    http.get('/alerts/summary', ({ response }) => response(200).json({ unacknowledgedCount: 100 })),
  );

  await renderScreen('Dashboard');

  expect(await screen.findByRole('tab', { name: 'Alerts, 99+ unacknowledged' })).toHaveTextContent(
    /99\+/,
  );
});

it.each<[Role, number]>([
  ['operator', 1],
  ['manager', 2],
])('opens Trips from a tab for role %s at stack depth %i', async (role, expectedDepth) => {
  const { navigation } = await renderScreen('Dashboard', { role });

  await pressButton('Open trips');

  expect(await screen.findByText('Trips {"vehicleId":"v1"}')).toBeOnTheScreen();
  expect(navigation.getRootState()?.routes).toHaveLength(expectedDepth);
});

it('returns to a pushed screen from a tab screen that it opened', async () => {
  const { navigation } = await renderScreen('Reports', { role: 'inspector', canGoBack: true });
  await pressButton('Open trips');

  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute()?.name).toBe('Reports');
});

it('pops to the tabs to open the map from a pushed screen', async () => {
  const { navigation } = await renderScreen('Reports', { canGoBack: true });

  await pressButton('Open map');

  expect(await screen.findByText('LiveMap {"vehicleId":"v1"}')).toBeOnTheScreen();
  expect(navigation.getRootState()?.routes).toHaveLength(1);
});

describe('links', () => {
  const ID = '411b8187-81b4-45bf-ab0c-7e7ba7fd582a';

  async function launchApp(url: string, role: Role = 'manager') {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
    await storedSession.save(createMockSession(buildCurrentUser(role)));
    await renderAsync(<App services={createTestServices()} />);
  }

  it.each<[string, Role, string]>([
    [`alerts/${ID}`, 'manager', `AlertDetail {"alertId":"${ID}"}`],
    ['map?focusSearch=true', 'manager', 'LiveMap {"focusSearch":true}'],
    ['trips?date=2027-01-07', 'manager', 'Trips {"date":"2027-01-07"}'],
    ['geofence-editor', 'manager', 'GeofenceEditor {}'],
    ['users', 'admin', 'Users {}'],
    ['users', 'manager', 'Dashboard {}'],
    ['map', 'inspector', 'Dashboard {}'],
  ])('resolves %s for role %s', async (path, role, expectedText) => {
    await launchApp(`roadstead://${path}`, role);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    'alerts/summary',
    'trips/protected',
    'vehicles/..%2Fusers',
    'devices/%E0%A4%A',
    'map?vehicleId=',
    `alerts?vehicleId=${ID}&vehicleId=${ID}`,
    'trips?date=2027-02-30',
    'trips?date=0001-01-01',
    `trips/${ID}?at=noon`,
    `behavior/${ID}?firstDay=monday`,
    'operator-form?role=admin',
    'unknown-screen',
  ])('opens the dashboard for the malformed path %s', async (path) => {
    await launchApp(`roadstead://${path}`);

    expect(await screen.findByText('Dashboard {}')).toBeOnTheScreen();
  });

  it('opens the dashboard for a malformed link while the app runs', async () => {
    await launchApp('roadstead://reports');
    await screen.findByText('Reports {}');
    const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall ?? [];

    await act(async () => emitUrl?.({ url: 'roadstead://alerts/summary' }));

    expect(await screen.findByText('Dashboard {}')).toBeOnTheScreen();
  });
});
