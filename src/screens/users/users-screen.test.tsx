import { screen, waitFor } from '@testing-library/react-native';

import { mockUsers } from '@dev/mock-api/data/users';
import { pullToRefresh, setNetworkConnected } from '@test/device-events';
import { fillField, pressButton, pressByRole } from '@test/interactions';
import { disconnectApi } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

function listEmails() {
  return screen.queryAllByText(/@lakeshore/).map((element) => element.props.children);
}

async function enterSearch(text: string) {
  await fillField('Search name or e-mail', text);
}

beforeEach(async () => {
  await renderScreen('Users', { role: 'admin' });
  await screen.findByText('Alex Chen (you)');
});

it('filters by role', async () => {
  await pressByRole('radio', 'Dispatcher');

  await waitFor(() => expect(listEmails()).toEqual(['noor@lakeshore.example']));
});

it('offers to clear a search without matches', async () => {
  await enterSearch('nobody');

  await pressButton('Clear filters');

  expect(await screen.findByText('Maya Okafor')).toBeVisible();
});

it('shows a deactivation after pull-to-refresh', async () => {
  mockUsers.value[1].active = false;

  await pullToRefresh();

  expect(await screen.findByText('Deactivated')).toBeVisible();
});

it('searches the cached list offline', async () => {
  disconnectApi();
  await setNetworkConnected(false);

  await enterSearch('RAMAN');

  await waitFor(() => expect(listEmails()).toEqual(['dev@lakeshore.example']));
});
