import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { AlertDetail } from '@/types/api';
import { buildAlert, buildAlertDetail, mockAlerts } from '@dev/mock-api/data/alerts';
import { createFakeNotificationService } from '@dev/notifications/fake-notification-service';
import { setNetworkConnected } from '@test/device-events';
import { getMapMarker, getMapProps } from '@test/fake-map-view';
import { emitSocketMessage } from '@test/fake-web-socket';
import { pressButton } from '@test/interactions';
import { disconnectApi, failRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

type RenderOptions = Parameters<typeof renderScreen<'AlertDetail'>>[1];

async function renderDetail(overrides: Partial<AlertDetail> = {}, options: RenderOptions = {}) {
  mockAlerts.value = [buildAlertDetail(overrides)];
  const result = await renderScreen('AlertDetail', { params: { alertId: 'alert-1' }, ...options });
  await screen.findByText('Van 07 · BKTR 482');
  return result;
}

it('marks the event position', async () => {
  await renderDetail();

  expect(getMapMarker('alert-1')?.coordinate).toEqual({ lat: 43.6412, lon: -79.4151 });
});

it('draws the trail that led to the event', async () => {
  await renderDetail();

  expect(getMapProps().polylines[0].coordinates).toHaveLength(2);
});

it('draws the stored outline of the geofence', async () => {
  await renderDetail();

  expect(getMapProps().circles).toMatchObject([{ radiusM: 500 }]);
});

it.each([
  [{ kind: 'enter' }, 'The vehicle drove into a restricted zone.'],
  [{ kind: 'speeding', value: 72.4, limit: 60 }, '12 over the limit'],
  [{ kind: 'harsh_brake', value: 0.524, limit: 0.45 }, '0.07 over the limit'],
  [{ kind: 'harsh_accel' }, 'The tracker detected sudden acceleration.'],
  [{ kind: 'idle', value: 25, limit: 10 }, '15 min over the limit'],
  [{ kind: 'idle', value: 10, limit: 10 }, 'Reached the limit'],
  [{ kind: 'device_offline', value: 15, limit: 15 }, /sent nothing for 15 min/],
  [{ kind: 'power_cut' }, /may have been unplugged/],
] as const)('describes %j as "%s"', async (overrides, expectedText) => {
  await renderDetail(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('compares speed and limit in miles', async () => {
  await renderDetail(
    { kind: 'speeding', value: 72, limit: 48.28 },
    { deviceSettings: { distanceUnit: 'mi' } },
  );

  expect(screen.getByText('Limit 30')).toBeOnTheScreen();
  expect(screen.getByText('15 over the limit')).toBeOnTheScreen();
});

it('explains an SOS without a position', async () => {
  await renderDetail({ kind: 'sos', lat: null, lon: null });

  expect(screen.getByText("The tracker hadn't reported a position yet.")).toBeOnTheScreen();
});

it('shows who acknowledged and when', async () => {
  await renderDetail();

  await pressButton('Acknowledge');

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.getByText('Today, 14:22')).toBeOnTheScreen();
});

it('reports a refused acknowledgement', async () => {
  failRequests('post', '/alerts/:id/acknowledge', { status: 403, code: 'forbidden' });
  await renderDetail();

  await pressButton('Acknowledge');

  expect(await screen.findByText(/Your role doesn't allow this/)).toBeOnTheScreen();
});

it('disables Acknowledge while offline', async () => {
  await renderDetail();

  await setNetworkConnected(false);

  expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
});

it('is read-only for an inspector', async () => {
  await renderDetail({ operatorContact: null }, { role: 'inspector' });

  expect(screen.getByText('Not acknowledged yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Acknowledge|Call/ })).toBeNull();
});

it('calls the operator', async () => {
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderDetail();

  await pressButton('Call Dev Raman');

  expect(openUrlSpy).toHaveBeenCalledWith('tel:+14165550107');
});

it('opens playback at the time of the alert', async () => {
  const { navigation } = await renderDetail();

  await pressButton('Play the trip from this moment');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TripPlayback',
    params: { tripId: 'trip-1', at: '2027-01-08T19:20:00.000Z' },
  });
});

it('offers no playback of a trip that the role may not play', async () => {
  await renderDetail({ playableTripId: null, trail: [] });

  expect(screen.queryByRole('button', { name: /Play/ })).toBeNull();
});

it('shows a listed alert although its detail cannot be loaded', async () => {
  await renderScreen('Alerts');
  const row = await screen.findByText('72 km/h in a 60 zone');
  disconnectApi();

  fireEvent.press(row);

  expect(await screen.findByText('12 over the limit')).toBeOnTheScreen();
});

it('explains an alert that no longer exists', async () => {
  await renderScreen('AlertDetail', { params: { alertId: 'deleted' } });

  expect(await screen.findByText("This alert isn't available")).toBeOnTheScreen();
});

describe('from a notification', () => {
  it('opens on a cold start', async () => {
    const notifications = createFakeNotificationService();
    notifications.openNotification('alert-2');

    await renderScreen('More', { services: { notifications } });

    expect(await screen.findByText('12 over the limit')).toBeOnTheScreen();
  });

  it('opens for an alert that the socket delivered', async () => {
    const notifications = createFakeNotificationService();
    await renderScreen('More', { services: { notifications } });
    await emitSocketMessage({ type: 'alerts', alerts: [buildAlert()] });
    await waitFor(() => expect(notifications.delivered.get()).toHaveLength(1));

    act(() => notifications.openNotification(notifications.delivered.get()[0].alertId));

    expect(await screen.findByRole('heading', { name: 'Zone entry' })).toBeOnTheScreen();
  });

  it('opens the list instead for a summary', async () => {
    const notifications = createFakeNotificationService();
    notifications.openNotification(null);

    await renderScreen('More', { services: { notifications } });

    expect(await screen.findByText('3 need attention')).toBeOnTheScreen();
  });
});
