import { act, screen } from '@testing-library/react-native';
import { delay, http } from 'msw';

import { buildErrorResponse } from '@dev/mock-api/http';
import { advanceTime } from '@test/clock';
import { pressButton, pressByRole, pressSheetButton } from '@test/interactions';
import { mockServer } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

const RESPONSE_DELAY_MS = 5000;
const REASON = 'The server ran into a problem. Try again.';
const VEHICLE_OPTIONS = { params: { vehicleId: 'vehicle-2' }, canGoBack: true };

beforeEach(() => {
  mockServer.use(
    http.all('*', async ({ request }) => {
      if (request.method === 'GET') return undefined;
      await delay(RESPONSE_DELAY_MS);
      return buildErrorResponse(500, 'internal_error');
    }),
  );
});

describe('a failure after the sheet has closed', () => {
  it('is shown for a renewal', async () => {
    const { navigation } = await renderScreen('Compliance');
    await pressButton(/Insurance/);
    await pressByRole('radio', '1 year');
    await pressButton('Renew');

    await act(async () => navigation.navigate('ChangePassword'));
    await advanceTime(RESPONSE_DELAY_MS);

    expect(await screen.findByText(`Couldn't save your change. ${REASON}`)).toBeOnTheScreen();
  });

  it('is shown for a deletion', async () => {
    const { navigation } = await renderScreen('Compliance');
    await pressButton(/Insurance/);
    await pressButton('Delete document');
    await pressSheetButton('Delete document');

    await act(async () => navigation.navigate('ChangePassword'));
    await advanceTime(RESPONSE_DELAY_MS);

    expect(await screen.findByText(`Couldn't delete that. ${REASON}`)).toBeOnTheScreen();
  });
});

describe('a failure after the user has left the screen', () => {
  it('is shown for a form', async () => {
    const { navigation } = await renderScreen('VehicleForm', VEHICLE_OPTIONS);
    await pressButton('Save changes');

    await act(async () => navigation.goBack());
    await advanceTime(RESPONSE_DELAY_MS);

    expect(await screen.findByText(`Couldn't save your change. ${REASON}`)).toBeOnTheScreen();
  });

  it('is shown for archiving', async () => {
    const { navigation } = await renderScreen('VehicleProfile', VEHICLE_OPTIONS);
    await pressButton('Archive vehicle');
    await pressSheetButton('Archive vehicle');

    await act(async () => navigation.goBack());
    await advanceTime(RESPONSE_DELAY_MS);

    expect(await screen.findByText(`Couldn't save your change. ${REASON}`)).toBeOnTheScreen();
  });

  it('is shown for a command', async () => {
    const { navigation } = await renderScreen('Commands', VEHICLE_OPTIONS);
    await pressButton('Unlock engine');

    await act(async () => navigation.goBack());
    await advanceTime(RESPONSE_DELAY_MS);

    expect(await screen.findByText(`Couldn't send your command. ${REASON}`)).toBeOnTheScreen();
  });

  it('is shown for an acknowledgement', async () => {
    const params = { alertId: 'alert-1' };
    const { navigation } = await renderScreen('AlertDetail', { params, canGoBack: true });
    await pressButton('Acknowledge');

    await act(async () => navigation.goBack());
    await advanceTime(RESPONSE_DELAY_MS);

    expect(await screen.findByText(`Couldn't acknowledge. ${REASON}`)).toBeOnTheScreen();
  });
});

it('shows no toast while the form can show the failure', async () => {
  await renderScreen('VehicleForm', VEHICLE_OPTIONS);
  await pressButton('Save changes');

  await advanceTime(RESPONSE_DELAY_MS);

  expect(await screen.findByText(REASON)).toBeOnTheScreen();
  expect(screen.queryByText(/^Couldn't save/)).toBeNull();
});
