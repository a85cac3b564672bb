import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockVehicles } from '@dev/mock-api/data/vehicles';
import { pullToRefresh } from '@test/device-events';
import { signOut } from '@test/interactions';
import { renderScreen } from '@test/render-screen';

it("shows a manager's account without operator sections", async () => {
  await renderScreen('Profile');

  expect(await screen.findByText('maya@lakeshore.example')).toBeVisible();
  expect(screen.queryByText(/Your vehicles|Your driving score/)).toBeNull();
});

it('shows no vehicle and no score to an operator without an operator record', async () => {
  await renderScreen('Profile', { role: 'operator', user: { operatorId: null } });

  expect(await screen.findByText('No vehicle is assigned to you')).toBeVisible();
  expect(screen.queryByText('Your driving score')).toBeNull();
});

it.each([
  ['Van 07', 'LiveMap'],
  ['Your driving score', 'OperatorBehavior'],
  ['Settings', 'Settings'],
])("links an operator's %s row to %s", async (rowTitle, expectedScreenName) => {
  const { navigation } = await renderScreen('Profile', { role: 'operator' });

  fireEvent.press(await screen.findByText(rowTitle));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe(expectedScreenName));
});

it('reloads the vehicles on pull-to-refresh', async () => {
  await renderScreen('Profile', { role: 'operator' });
  await screen.findByText('Van 07');
  mockVehicles.value = [];

  await pullToRefresh();

  expect(await screen.findByText('No vehicle is assigned to you')).toBeVisible();
});

it('signs an operator out', async () => {
  await renderScreen('Profile', { role: 'operator' });

  await signOut();

  expect(await screen.findByLabelText('Work e-mail')).toBeVisible();
});
