import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { QUERY_CACHE_KEY } from '@/services/query-cache';
import { storedSession } from '@/services/session-store';
import { buildCurrentUser, createMockSession } from '@dev/mock-api/data/sessions';
import { advanceTime } from '@test/clock';
import { pullToRefresh, setAppState, setNetworkConnected } from '@test/device-events';
import {
  emitSocketClose,
  emitSocketMessage,
  FakeWebSocket,
  getOpenSockets,
} from '@test/fake-web-socket';
import { pressButton, signOut } from '@test/interactions';
import { disconnectApi, failRequests, mockServer, recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';
import { renderWithProviders } from '@test/render-with-providers';
import { createTestServices } from '@test/services';

const OFFLINE_BANNER = /Offline — data from/;
const CACHE_WRITE_INTERVAL_MS = 10_000;

async function renderDashboard() {
  const result = await renderScreen('Dashboard');
  await screen.findByText('Active vehicles');
  return result;
}

/** Runs the app until the dashboard is in the offline cache, then quits it. */
async function populateCache() {
  const { services } = await renderDashboard();
  await advanceTime(CACHE_WRITE_INTERVAL_MS);
  await screen.unmountAsync();
  await advanceTime(CACHE_WRITE_INTERVAL_MS);
  return services;
}

beforeEach(() => {
  Object.assign(AppState, { currentState: 'active' });
});

describe('session', () => {
  it('returns to Sign in and removes the token after a 401', async () => {
    failRequests('get', '/dashboard', { status: 401, code: 'unauthorized' });

    await renderScreen('Dashboard');

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
    expect(await storedSession.load()).toBeNull();
  });

  it('returns to Sign in when the socket reports that the session ended', async () => {
    await renderDashboard();

    await emitSocketClose(4401);

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });

  it('applies a new role when the socket reports changed permissions', async () => {
    const { user } = await renderDashboard();
    createMockSession({ ...buildCurrentUser('inspector'), id: user.id });

    await emitSocketClose(4409);

    expect(await screen.findByText('Lakeshore Logistics · Inspector')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const requests = recordRequests('post', '/auth/logout');
    await renderScreen('More');

    await signOut();

    await waitFor(() =>
      expect(requests).toMatchObject([{ headers: { authorization: 'Bearer token-user-manager' } }]),
    );
  });

  it('closes the socket', async () => {
    await renderScreen('More');

    await signOut();

    expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
  });

  it('empties the offline cache', async () => {
    const { services } = await renderScreen('More', { services: await populateCache() });

    await signOut();
    await advanceTime(CACHE_WRITE_INTERVAL_MS);

    expect(await services.cacheStorage.getItem(QUERY_CACHE_KEY)).toBeNull();
  });
});

describe('offline', () => {
  it('starts signed in, with cached data and the banner', async () => {
    const services = await populateCache();
    disconnectApi();

    await renderScreen('Dashboard', { services });

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText('Active vehicles')).toBeOnTheScreen();
  });

  it('keeps cached data for the next start after a failed refetch', async () => {
    const services = await populateCache();
    disconnectApi();

    await renderScreen('Dashboard', { services });
    await advanceTime(2 * CACHE_WRITE_INTERVAL_MS);

    expect(await services.cacheStorage.getItem(QUERY_CACHE_KEY)).toContain('Van 07');
  });

  it('writes the cache once for ten refetches in 10 s', async () => {
    const { services } = await renderDashboard();
    const setItemSpy = jest.spyOn(services.cacheStorage, 'setItem');

    for (let index = 0; index < 10; index += 1) {
      await emitSocketMessage({ type: 'changed', resource: 'alerts' });
      await advanceTime(1000);
    }

    expect(setItemSpy).toHaveBeenCalledTimes(1);
  });

  it("does not restore another user's cache", async () => {
    const services = await populateCache();
    disconnectApi();

    await renderScreen('Dashboard', { services, user: { id: 'another-manager' } });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('shows the banner as soon as the phone loses its network', async () => {
    await renderDashboard();

    await setNetworkConnected(false);

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('recovers within 5 s of the server becoming reachable', async () => {
    await renderDashboard();
    disconnectApi();
    await pullToRefresh();
    await screen.findByText(OFFLINE_BANNER);

    mockServer.resetHandlers();
    await advanceTime(5100);

    expect(screen.queryByText(/data from/)).toBeNull();
  });
});

describe('socket', () => {
  it('closes in the background, where polling pauses too', async () => {
    await renderDashboard();
    const requests = recordRequests('get', '/dashboard');

    await setAppState('background');
    await advanceTime(30_000);

    expect(getOpenSockets()).toEqual([]);
    expect(requests).toEqual([]);
  });

  it('stays closed when the system launches the app in the background', async () => {
    Object.assign(AppState, { currentState: 'background' });

    await renderDashboard();

    expect(getOpenSockets()).toEqual([]);
  });

  it('reconnects and refetches on return to the foreground', async () => {
    await renderDashboard();
    await setAppState('background');
    const requests = recordRequests('get', '/dashboard');

    await setAppState('active');

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(getOpenSockets()).toHaveLength(1);
  });

  it('coalesces a burst of changes into a leading and a trailing refetch', async () => {
    await renderDashboard();
    const requests = recordRequests('get', '/dashboard');

    for (let index = 0; index < 20; index += 1) {
      await emitSocketMessage({ type: 'changed', resource: 'alerts' });
    }
    await advanceTime(3000);

    expect(requests).toHaveLength(2);
  });
});

it('closes a sheet when a notification or a link opens another screen', async () => {
  const { navigation } = await renderScreen('More');
  await pressButton('Sign out');
  await screen.findByTestId('sheet');

  await act(async () => navigation.navigate('Settings'));

  expect(screen.queryByTestId('sheet', { includeHiddenElements: true })).toBeNull();
});

it('reports a render error and offers a restart', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  const error = new Error('render failed');
  function FailingScreen(): never {
    throw error;
  }

  await renderWithProviders(<FailingScreen />, services);

  expect(await screen.findByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  consoleSpy.mockRestore();
});
