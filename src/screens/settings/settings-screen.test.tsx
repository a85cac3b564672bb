import { screen, waitFor } from '@testing-library/react-native';
import { delay } from 'msw';

import { storedDeviceSettings } from '@/context/device-settings';
import accounts from '@dev/accounts.json';
import { buildCurrentUser } from '@dev/mock-api/data/sessions';
import { http } from '@dev/mock-api/http';
import { pullToRefresh, setNetworkConnected } from '@test/device-events';
import { fillField, pressButton, pressByRole } from '@test/interactions';
import { disconnectApi, failRequests, mockServer, recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

async function submitPasswords(current: string, newPassword: string, confirmation = newPassword) {
  await fillField('Current password', current);
  await fillField('New password', newPassword);
  await fillField('Repeat new password', confirmation);
  await pressButton('Save password');
}

describe('Settings', () => {
  it("selects the workspace's unit by default", async () => {
    const workspace = { ...buildCurrentUser('manager').workspace, distanceUnit: 'mi' } as const;

    await renderScreen('Settings', { user: { workspace } });

    expect(await screen.findByRole('tab', { name: 'Miles' })).toBeSelected();
  });

  it('stores the selected unit', async () => {
    await renderScreen('Settings');

    await pressByRole('tab', 'Miles');

    await screen.findByRole('tab', { name: 'Miles', selected: true });
    expect(await storedDeviceSettings.load()).toMatchObject({ distanceUnit: 'mi' });
  });

  it('applies the dark appearance', async () => {
    await renderScreen('Settings');

    await pressByRole('tab', 'Dark');

    expect(await screen.findByText('Appearance')).toHaveStyle({ color: '#EEF3F1' });
  });

  it('reloads the user on pull-to-refresh', async () => {
    const { user } = await renderScreen('Settings');
    await screen.findByText('Your workspace uses kilometres');
    user.workspace.distanceUnit = 'mi';

    await pullToRefresh();

    expect(await screen.findByText('Your workspace uses miles')).toBeVisible();
  });

  it('keeps the display settings available offline', async () => {
    disconnectApi();

    await renderScreen('Settings');
    await setNetworkConnected(false);

    expect(screen.getByRole('tab', { name: 'Miles' })).toBeEnabled();
  });

  it('omits Change password for a user without a password', async () => {
    await renderScreen('Settings', { user: { hasPassword: false } });

    await screen.findByText('Appearance');

    expect(screen.queryByText('Change password')).toBeNull();
  });
});

describe('Change password', () => {
  beforeEach(() => renderScreen('ChangePassword', { canGoBack: true }));

  it('sends the passwords as typed', async () => {
    const requests = recordRequests('post', '/auth/password');

    await submitPasswords(accounts.password, ' battery staple ');

    await screen.findByText('Password changed');
    expect(requests[0].body).toEqual({
      currentPassword: accounts.password,
      newPassword: ' battery staple ',
    });
  });

  it('closes after a change', async () => {
    await submitPasswords(accounts.password, 'battery staple');

    await waitFor(() => expect(screen.queryByLabelText('New password')).not.toBeOnTheScreen());
  });

  it.each([
    ['', 'battery staple', 'battery staple', 'Enter your current password.'],
    ['wrong horse', 'battery staple', 'battery staple', "That isn't your current password."],
    ['correct horse', 'short', 'short', 'This password is too short. Use at least 8 characters.'],
    ['correct horse', 'battery staple', 'battery', "The passwords don't match."],
    ['correct horse', 'correct horse', 'correct horse', /differs from the current one/],
  ])('rejects %j, %j, %j', async (current, newPassword, confirmation, expectedMessage) => {
    await submitPasswords(current, newPassword, confirmation);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('explains the rate limit', async () => {
    failRequests('post', '/auth/password', { status: 429, code: 'too_many_attempts' });

    await submitPasswords(accounts.password, 'battery staple');

    expect(await screen.findByText(/Wait 15 minutes/)).toBeVisible();
  });
});

it('stays on Settings when a password change finishes after the user has left the form', async () => {
  mockServer.use(http.post('/auth/password', () => delay(5000)));
  const { navigation } = await renderScreen('Settings', { canGoBack: true });
  await pressButton('Change password');
  await submitPasswords(accounts.password, 'battery staple');

  await pressButton('Back');
  await pressButton('Discard changes');
  await screen.findByText('Password changed');

  expect(navigation.getCurrentRoute()?.name).toBe('Settings');
});
