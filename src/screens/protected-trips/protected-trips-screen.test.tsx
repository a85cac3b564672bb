import { screen } from '@testing-library/react-native';

import { buildProtectedTrip, mockTrips } from '@dev/mock-api/data/trips';
import { pullToRefresh } from '@test/device-events';
import { renderScreen } from '@test/render-screen';

it('shows who protected each trip, when and why', async () => {
  await renderScreen('ProtectedTrips');

  expect(await screen.findByRole('button', { name: /Port Lands to Downtown/ })).toHaveTextContent(
    /Insurance claimProtected by Maya Okafor · Today, 13:52/,
  );
});

it('replaces the empty state on pull-to-refresh', async () => {
  mockTrips.value = [];
  await renderScreen('ProtectedTrips');
  await screen.findByText('No protected trips yet');

  mockTrips.value = [buildProtectedTrip()];
  await pullToRefresh();

  expect(await screen.findByText('Insurance claim')).toBeOnTheScreen();
});
