import { screen } from '@testing-library/react-native';

import type { Role, TripDetail } from '@/types/api';
import {
  buildProtectedTrip,
  buildRunningTrip,
  buildTrip,
  mockTrips,
} from '@dev/mock-api/data/trips';
import { advanceTime } from '@test/clock';
import { setNetworkConnected } from '@test/device-events';
import { fillField, pressButton, pressSheetButton } from '@test/interactions';
import { failRequests, recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

async function renderTrip(trip: TripDetail, role: Role = 'manager') {
  mockTrips.value = [trip];
  await renderScreen('TripPlayback', { role, params: { tripId: trip.id } });
  await screen.findByLabelText('Play');
}

it('protects a trip with a reason', async () => {
  const requests = recordRequests('patch', '/trips/trip-1');
  await renderTrip(buildTrip());

  await pressButton('Protect trip');
  await fillField('Reason (optional)', 'Claim 4471');
  await pressSheetButton('Protect trip');

  expect(await screen.findByText('Protected')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ protected: true, reason: 'Claim 4471' });
});

it('keeps the protection until its removal is confirmed', async () => {
  await renderTrip(buildProtectedTrip());

  await pressButton('Remove protection');
  await advanceTime(100);

  expect(screen.getByText('Protected')).toBeOnTheScreen();
});

it('removes the protection after confirmation', async () => {
  await renderTrip(buildProtectedTrip());
  await pressButton('Remove protection');

  await pressSheetButton('Remove protection');

  expect(await screen.findByRole('button', { name: 'Protect trip' })).toBeOnTheScreen();
});

it('keeps the reason when saving fails', async () => {
  failRequests('patch', '/trips/:id');
  await renderTrip(buildTrip());

  await pressButton('Protect trip');
  await fillField('Reason (optional)', 'Claim 4471');
  await pressSheetButton('Protect trip');

  expect(await screen.findByText(/server ran into a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Claim 4471');
});

it.each([
  ['inspector', 'protected', buildProtectedTrip],
  ['dispatcher', 'finished', buildTrip],
  ['manager', 'running', buildRunningTrip],
] as const)('is not offered to role %s for a %s trip', async (role, _state, buildMockTrip) => {
  await renderTrip(buildMockTrip(), role);

  expect(screen.queryByRole('button', { name: /Protect trip|Remove protection/ })).toBeNull();
});

it('is disabled offline', async () => {
  await renderTrip(buildTrip());

  await setNetworkConnected(false);

  expect(screen.getByRole('button', { name: 'Protect trip' })).toBeDisabled();
});
