import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import { buildGeofence, mockGeofences } from '@dev/mock-api/data/geofences';
import { http } from '@dev/mock-api/http';
import { setNetworkConnected } from '@test/device-events';
import { fillField, pressByRole } from '@test/interactions';
import { failRequests, mockServer } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

const findSwitch = () => screen.findByRole('switch', { name: 'Rail Yard active' });

it('shows the shape, the vehicles inside and the type', async () => {
  await renderScreen('Geofences');

  expect(await screen.findByRole('button', { name: /Port Lands Depot/ })).toHaveTextContent(
    /Polygon · 1 vehicle insideAllowed/,
  );
});

it('filters by type', async () => {
  await renderScreen('Geofences');

  await pressByRole('radio', 'Allowed');

  expect(screen.getByText('Port Lands Depot')).toBeOnTheScreen();
  expect(screen.queryByText('Rail Yard')).toBeNull();
});

it('searches a long list by name', async () => {
  mockGeofences.value = range(12).map((index) =>
    buildGeofence({ id: `geofence-${index}`, name: `Depot ${index}` }),
  );
  await renderScreen('Geofences');

  await fillField('Search geofences', ' DEPOT 7');

  expect(screen.getByRole('switch')).toHaveAccessibleName('Depot 7 active');
});

it('pauses a geofence with one tap', async () => {
  await renderScreen('Geofences');

  await fireEventAsync.press(await findSwitch());

  expect(await screen.findByText('1 active · 1 paused')).toBeOnTheScreen();
});

it('moves the switch before the server answers', async () => {
  mockServer.use(http.patch('/geofences/{geofence_id}', () => new Promise(() => {})));
  await renderScreen('Geofences');
  const activeSwitch = await findSwitch();

  await fireEventAsync.press(activeSwitch);

  await waitFor(() => expect(activeSwitch).not.toBeChecked());
});

it('reverts the switch with a message when the server refuses', async () => {
  failRequests('patch', '/geofences/:id', { status: 403, code: 'forbidden' });
  await renderScreen('Geofences');
  const activeSwitch = await findSwitch();

  await fireEventAsync.press(activeSwitch);

  expect(await screen.findByText(/^Couldn't pause Rail Yard. Your role/)).toBeOnTheScreen();
  await waitFor(() => expect(activeSwitch).toBeChecked());
});

it('disables edits while offline', async () => {
  await renderScreen('Geofences');
  const activeSwitch = await findSwitch();

  await setNetworkConnected(false);

  expect(activeSwitch).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add geofence' })).toBeDisabled();
});

it('explains an empty list', async () => {
  mockGeofences.value = [];

  await renderScreen('Geofences');

  expect(await screen.findByText('No geofences yet')).toBeOnTheScreen();
});
