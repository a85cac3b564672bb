import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBehaviorScore, mockScores } from '@dev/mock-api/data/behavior';
import { pullToRefresh, setNetworkConnected } from '@test/device-events';
import { pressButton, pressByRole } from '@test/interactions';
import { failRequests, mockServer, recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

describe('Driver Behavior', () => {
  it('shows the fleet score with its change', async () => {
    await renderScreen('Behavior');

    expect(await screen.findByLabelText('Score 86 of 100, Good')).toBeOnTheScreen();
    expect(screen.getByText('3 up on last week')).toBeOnTheScreen();
  });

  it("shows an operator's counts and change", async () => {
    await renderScreen('Behavior');

    expect(await screen.findByText('8 harsh · 11 speeding · 96 min idle')).toBeOnTheScreen();
    expect(screen.getByLabelText('7 down on last period')).toBeOnTheScreen();
  });

  it('requests 30 whole days in the workspace time zone', async () => {
    const requests = recordRequests('get', '/behavior');
    await renderScreen('Behavior');

    await pressByRole('tab', '30 days');
    await screen.findByText('Fleet score');

    expect(requests.at(-1)?.query).toMatchObject({
      from: '2026-12-10T05:00:00.000Z',
      to: '2027-01-09T05:00:00.000Z',
    });
  });

  it('sorts on the server', async () => {
    const requests = recordRequests('get', '/behavior');
    await renderScreen('Behavior');

    await pressButton('Lowest first');
    await pressByRole('radio', 'Highest first');

    await waitFor(() => expect(requests.at(-1)?.query.order).toBe('highest'));
  });

  it('reloads on pull-to-refresh', async () => {
    await renderScreen('Behavior');
    await screen.findByText('Lena Kovac');
    mockScores.value = [buildBehaviorScore({ score: null, rating: null })];

    await pullToRefresh();

    expect(await screen.findByText('No trips in this period')).toBeOnTheScreen();
  });

  it('offers a manager to add the first operator', async () => {
    mockScores.value = [];

    await renderScreen('Behavior');

    expect(await screen.findByRole('button', { name: 'Add operator' })).toBeOnTheScreen();
  });

  it('disables adding the first operator offline', async () => {
    mockScores.value = [];
    await renderScreen('Behavior');
    await screen.findByText('No operators to score yet');

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Add operator' })).toBeDisabled();
  });

  it('keeps the scores offline', async () => {
    await renderScreen('Behavior');
    await screen.findByText('Lena Kovac');

    await setNetworkConnected(false);

    expect(screen.getByText('Offline — data from 14:22')).toBeOnTheScreen();
    expect(screen.getByText('Lena Kovac')).toBeOnTheScreen();
  });

  it('explains the scoring', async () => {
    await renderScreen('Behavior');

    await pressButton('How scores work');

    expect(await screen.findByText('16 points each')).toBeOnTheScreen();
  });

  it('retries a failed load of the scoring rules', async () => {
    failRequests('get', '/behavior/rules');
    await renderScreen('Behavior');
    await pressButton('How scores work');
    await screen.findByText("Couldn't load this");
    mockServer.resetHandlers();

    await pressButton('Retry');

    expect(await screen.findByText('16 points each')).toBeOnTheScreen();
  });

  it('opens an operator over the same period', async () => {
    await renderScreen('Behavior');
    await pressByRole('tab', '30 days');

    fireEvent.press(await screen.findByText('Lena Kovac'));
    await screen.findByText('Where the points went');

    expect(screen.getByRole('tab', { name: '30 days' })).toBeSelected();
  });
});

describe("an operator's score", () => {
  const params = { operatorId: 'operator-1' };

  it('shows the points lost to each kind of event', async () => {
    await renderScreen('OperatorBehavior', { params });

    expect(await screen.findByRole('radio', { name: /Long idling/ })).toHaveTextContent(
      /10 min · 2 penalty points−2$/,
    );
  });

  it('filters the events by a deduction', async () => {
    await renderScreen('OperatorBehavior', { params });

    fireEvent.press(await screen.findByText('Long idling'));
    await screen.findByText('−2.0');

    expect(screen.queryByText(/72 km\/h/)).toBeNull();
  });

  it('opens an event on the map', async () => {
    const { navigation } = await renderScreen('OperatorBehavior', { params, role: 'inspector' });

    fireEvent.press(await screen.findByText(/72 km\/h/));

    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'AlertDetail',
        params: { alertId: 'alert-2' },
      }),
    );
  });

  it('falls back to 7 days when a link has a reversed range', async () => {
    await renderScreen('OperatorBehavior', {
      params: { ...params, firstDay: '2027-01-05', lastDay: '2027-01-01' },
    });
    await screen.findByText('Dev Raman');

    expect(screen.getByText('2 – 8 Jan')).toBeOnTheScreen();
  });

  it('reports an unknown operator', async () => {
    await renderScreen('OperatorBehavior', { params: { operatorId: 'unknown' } });

    expect(await screen.findByText(/no longer exists/)).toBeOnTheScreen();
  });
});

it.each([
  ['operator', 'Score 90 of 100, Good'],
  ['inspector', 'Score 54 of 100, Needs attention'],
] as const)("shows the score widget on the %s's dashboard", async (role, expectedLabel) => {
  await renderScreen('Dashboard', { role });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});
