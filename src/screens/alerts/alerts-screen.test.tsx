import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildAlert, mockAlerts } from '@dev/mock-api/data/alerts';
import { http } from '@dev/mock-api/http';
import { setNetworkConnected } from '@test/device-events';
import { emitSocketMessage } from '@test/fake-web-socket';
import { fillField, pressButton, pressByRole } from '@test/interactions';
import { failRequests, mockServer } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

async function renderAlerts(options: Parameters<typeof renderScreen<'Alerts'>>[1] = {}) {
  await renderScreen('Alerts', options);
  await screen.findByText('Entered Rail Yard');
}

async function selectSeverity(name: string) {
  await pressButton('Severity');
  await pressByRole('checkbox', name);
  await pressButton('Apply');
}

async function raiseSosAlert() {
  const alert = buildAlert({ id: 'alert-sos', kind: 'sos', ts: new Date().toISOString() });
  mockAlerts.value.unshift(alert);
  await emitSocketMessage({ type: 'alerts', alerts: [alert] });
}

it("groups alerts by the workspace's day", async () => {
  mockAlerts.value = [buildAlert({ ts: '2027-01-08T03:00:00.000Z' })];

  await renderAlerts();

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  mockServer.use(
    http.get('/alerts', ({ query, response }) =>
      response(200).json({
        items: [mockAlerts.value[query.has('cursor') ? 2 : 0]],
        nextCursor: query.has('cursor') ? null : 'page-2',
        latestRaisedAt: new Date().toISOString(),
      }),
    ),
  );

  await renderAlerts();

  expect(await screen.findByText('Idle for 10 min')).toBeOnTheScreen();
});

it('keeps the list but disables acknowledging while offline', async () => {
  await renderAlerts();

  await setNetworkConnected(false);

  expect(screen.getByText('Offline — data from 14:22')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Acknowledge all' })).toBeDisabled();
});

describe('filters', () => {
  it('lists the picked vehicle only', async () => {
    await renderAlerts();

    await pressButton('Vehicle');
    await pressByRole('radio', /Truck 12/);

    expect(await screen.findByText('Idle for 10 min')).toBeOnTheScreen();
    expect(screen.queryByText('Entered Rail Yard')).toBeNull();
  });

  it('searches the vehicle picker on the server', async () => {
    await renderAlerts();
    await pressButton('Vehicle');

    await fillField('Search name or plate', ' ax 41 ');

    await waitFor(() => expect(screen.getByRole('radio')).toHaveTextContent(/Truck 12/));
  });

  it('presets the vehicle from the route', async () => {
    await renderAlerts({ params: { vehicleId: 'vehicle-1' } });

    expect(await screen.findByRole('button', { name: 'Van 07' })).toBeOnTheScreen();
    expect(screen.queryByText('Idle for 10 min')).toBeNull();
  });

  it('omits earlier days for Today', async () => {
    mockAlerts.value[2].ts = '2027-01-08T04:59:00.000Z';
    await renderAlerts();

    await pressButton('Last 7 days');
    await pressByRole('radio', 'Today');

    await screen.findByText('Entered Rail Yard');
    expect(screen.queryByText('Idle for 10 min')).toBeNull();
  });

  it('omits acknowledged alerts for Needs attention', async () => {
    mockAlerts.value[0].acknowledgedAt = new Date().toISOString();
    await renderAlerts();

    await pressByRole('checkbox', 'Needs attention');

    await screen.findByText('Idle for 10 min');
    expect(screen.queryByText('Entered Rail Yard')).toBeNull();
  });

  it('offers to clear filters that match nothing', async () => {
    await renderScreen('Alerts', { params: { vehicleId: 'vehicle-3' } });
    await screen.findByText('No alerts in this range');

    await pressButton('Clear filters');

    expect(await screen.findByText('Entered Rail Yard')).toBeOnTheScreen();
  });

  it('leads to unacknowledged alerts that are older than the range', async () => {
    mockAlerts.value = [buildAlert({ ts: '2026-11-01T12:00:00.000Z' })];
    await renderScreen('Alerts');

    await pressButton('Show all that need attention');

    expect(await screen.findByText('Entered Rail Yard')).toBeOnTheScreen();
  });
});

describe('a new alert', () => {
  it('appears at once in an idle list', async () => {
    await renderAlerts();

    await raiseSosAlert();

    expect(await screen.findByText('SOS button pressed')).toBeOnTheScreen();
  });

  it('is deferred during a touch', async () => {
    await renderAlerts();
    fireEvent(screen.getByTestId('alert-list'), 'touchStart');

    await raiseSosAlert();

    expect(await screen.findByText('1 new alert')).toBeOnTheScreen();
    expect(screen.queryByText('SOS button pressed')).toBeNull();
  });

  it('appears when the touch ends', async () => {
    await renderAlerts();
    fireEvent(screen.getByTestId('alert-list'), 'touchStart');
    await raiseSosAlert();
    await screen.findByText('1 new alert');

    fireEvent(screen.getByTestId('alert-list'), 'touchEnd');

    expect(await screen.findByText('SOS button pressed')).toBeOnTheScreen();
  });
});

describe('Acknowledge all', () => {
  it('covers the current filter only', async () => {
    await renderAlerts();
    await selectSeverity('Info');
    await screen.findByText('Idle for 10 min');

    await pressButton('Acknowledge all');
    await pressButton('Acknowledge 1 alert');

    expect(await screen.findByText('2 need attention')).toBeOnTheScreen();
  });

  it('skips an alert that arrives while it asks', async () => {
    await renderAlerts();
    await pressButton('Acknowledge all');
    await raiseSosAlert();
    await screen.findByText('SOS button pressed');

    await pressButton('Acknowledge 3 alerts');

    expect(await screen.findByText('1 needs attention')).toBeOnTheScreen();
  });

  it('repeats the request until no batch remains', async () => {
    mockServer.use(
      http.post(
        '/alerts/acknowledge',
        ({ response }) => response(200).json({ acknowledgedCount: 200, hasMore: true }),
        { once: true },
      ),
    );
    await renderAlerts();

    await pressButton('Acknowledge all');
    await pressButton('Acknowledge 3 alerts');

    expect(await screen.findByText('203 alerts acknowledged')).toBeOnTheScreen();
  });

  it('shows a failure in the sheet', async () => {
    failRequests('post', '/alerts/acknowledge', { status: 503, code: 'service_unavailable' });
    await renderAlerts();

    await pressButton('Acknowledge all');
    await pressButton('Acknowledge 3 alerts');

    const sheet = within(screen.getByTestId('sheet'));
    expect(await sheet.findByText(/server is unavailable/)).toBeOnTheScreen();
  });

  it('is not offered to an operator', async () => {
    await renderAlerts({ role: 'operator' });

    expect(screen.queryByRole('button', { name: 'Acknowledge all' })).toBeNull();
  });
});
