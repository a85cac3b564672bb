import { screen } from '@testing-library/react-native';

import { pressButton, signOut } from '@test/interactions';
import { renderScreen } from '@test/render-screen';

it.each([
  ['admin', 'Users'],
  ['manager', 'Geofences'],
  ['inspector', 'Reports'],
] as const)('offers role %s the %s row', async (role, name) => {
  await renderScreen('More', { role });

  expect(screen.getByRole('button', { name })).toBeVisible();
});

it.each([
  ['manager', 'Users'],
  ['dispatcher', 'Geofences'],
  ['custodian', 'Operations'],
] as const)('hides from role %s the %s entry', async (role, text) => {
  await renderScreen('More', { role });

  expect(screen.queryByText(text)).toBeNull();
});

it('signs out after confirmation', async () => {
  await renderScreen('More');
  await signOut();

  expect(await screen.findByText('Use your work account')).toBeVisible();
});

it('stays signed in when the confirmation is cancelled', async () => {
  await renderScreen('More');
  await pressButton('Sign out');

  await pressButton('Cancel');

  expect(screen.queryByText('Sign out of Roadstead?')).toBeNull();
  expect(screen.getByText('Maya Okafor')).toBeVisible();
});
