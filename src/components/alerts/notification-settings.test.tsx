import { screen, waitFor } from '@testing-library/react-native';
import { delay } from 'msw';
import { Linking } from 'react-native';

import { currentSession } from '@/services/session-store';
import { http } from '@dev/mock-api/http';
import { createFakeNotificationService } from '@dev/notifications/fake-notification-service';
import { setAppState, setNetworkConnected } from '@test/device-events';
import { pressButton, pressByRole } from '@test/interactions';
import { failRequests, mockServer } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

const DENIED_MESSAGE = /Notifications are off on this phone/;

async function renderWithoutPermission() {
  const notifications = createFakeNotificationService();
  notifications.permission.set(false);
  await renderScreen('Settings', { services: { notifications } });
  await screen.findByText(DENIED_MESSAGE);
  return notifications;
}

it('saves both of two quick severity changes', async () => {
  mockServer.use(http.patch('/notifications/preferences', () => delay(1000)));
  await renderScreen('Settings');

  await pressByRole('switch', 'Warnings');
  await screen.findByRole('switch', { name: 'Warnings', checked: false });
  await pressByRole('switch', 'Info alerts');

  await waitFor(() =>
    expect(currentSession.get()?.user.notifySeverities).toEqual(['critical', 'info']),
  );
});

it('reverts the e-mail switch and says why when the server refuses', async () => {
  failRequests('patch', '/notifications/preferences', { status: 409, code: 'mail_not_configured' });
  await renderScreen('Settings');

  await pressByRole('switch', 'E-mail critical alerts');

  expect(await screen.findByText(/E-mail isn't set up on this server/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', { name: 'E-mail critical alerts', checked: false }),
  ).toBeOnTheScreen();
});

it('disables the switches while offline', async () => {
  await renderScreen('Settings');

  await setNetworkConnected(false);

  expect(screen.getByRole('switch', { name: 'Critical alerts' })).toBeDisabled();
});

it('opens the system settings from the denied-permission banner', async () => {
  const openSettingsSpy = jest.spyOn(Linking, 'openSettings');
  await renderWithoutPermission();

  await pressButton('Open settings');

  expect(openSettingsSpy).toHaveBeenCalled();
});

it('removes the banner on return from granting permission', async () => {
  const notifications = await renderWithoutPermission();

  await setAppState('background');
  notifications.permission.set(true);
  await setAppState('active');

  await waitFor(() => expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen());
});

it.each([
  ['dispatcher', 1],
  ['inspector', 0],
] as const)('registers and offers notifications for %s %i times', async (role, expectedCount) => {
  const notifications = { ...createFakeNotificationService(), register: jest.fn(async () => {}) };

  await renderScreen('Settings', { role, services: { notifications } });

  await screen.findByRole('heading', { name: 'Settings' });
  expect(screen.queryAllByText('Notifications')).toHaveLength(expectedCount);
  expect(notifications.register).toHaveBeenCalledTimes(expectedCount);
});
