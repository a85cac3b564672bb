import { screen } from '@testing-library/react-native';

import { buildRunningTrip, buildTrip, mockTrips } from '@dev/mock-api/data/trips';
import { mockVehicles } from '@dev/mock-api/data/vehicles';
import { advanceTime } from '@test/clock';
import { pullToRefresh, setNetworkConnected } from '@test/device-events';
import { fillField, pressButton, pressByRole } from '@test/interactions';
import { disconnectApi, mockServer, recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

const TRUCK = { id: 'vehicle-2', name: 'Truck 12', plate: 'AX 41207', photoUrl: null };
// Times on the screen are in America/Toronto, five hours earlier.
const morningTrip = buildTrip({ id: 'morning', start: '2027-01-08T14:00:00Z' });
const noonTrip = buildTrip({ id: 'noon', start: '2027-01-08T17:00:00Z' });
const truckTrip = { ...noonTrip, id: 'truck', vehicleId: TRUCK.id, vehicle: TRUCK };

function renderVehicleTrips(date?: string) {
  return renderScreen('Trips', { params: { vehicleId: 'vehicle-1', date } });
}

function findTripCards() {
  return screen.findAllByRole('button', { name: /max \d+/ });
}

async function applyTimeWindow(start: string, end: string) {
  await pressButton('Time window: All day');
  await fillField('From', start);
  await fillField('To', end);
  await pressButton('Apply');
}

beforeEach(() => {
  mockTrips.value = [noonTrip, morningTrip];
});

describe('a day', () => {
  it('shows the times, alerts, addresses and figures of a trip', async () => {
    mockTrips.value = [{ ...morningTrip, alertCount: 2, highestAlertSeverity: 'warning' }];

    await renderVehicleTrips();

    expect((await findTripCards())[0]).toHaveTextContent(
      /09:00 – 09:142 alertsCherry St, Port LandsSpadina Ave, Downtown5.3 km · 14 min · max 72 km\/h/,
    );
  });

  it('shows the totals', async () => {
    await renderVehicleTrips();

    expect(await screen.findByText('10.6 km')).toBeOnTheScreen();
    expect(screen.getByText('26 min')).toBeOnTheScreen();
  });

  it('shows the timeline of one vehicle', async () => {
    await renderVehicleTrips();
    await findTripCards();

    expect(screen.getByRole('img', { name: /over 24 hours/ })).toBeOnTheScreen();
  });

  it('adds a trip that starts while the screen is open', async () => {
    await renderVehicleTrips();
    await findTripCards();

    mockTrips.value.unshift(buildRunningTrip());
    await advanceTime(31_000);

    expect(await screen.findByRole('button', { name: /14:08 – now/ })).toHaveTextContent(
      /In progress/,
    );
  });

  it.each([
    ['Parked 2 h 46 min at Spadina Ave', morningTrip.endPos],
    ['2 h 46 min between trips', morningTrip.startPos],
  ])('describes the stop as "%s"', async (expected, startPos) => {
    mockTrips.value = [{ ...noonTrip, startPos }, morningTrip];

    await renderVehicleTrips();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-07', 'Ended Fri 8 Jan · 4 km on this day'],
    ['2027-01-08', 'Started Thu 7 Jan · 1.3 km on this day'],
  ])('shows a trip across midnight on %s', async (date, expected) => {
    const days = [
      { day: '2027-01-07', distanceKm: 4 },
      { day: '2027-01-08', distanceKm: 1.3 },
    ];
    mockTrips.value = [buildTrip({ start: '2027-01-08T04:53:00Z', days })];

    await renderVehicleTrips(date);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('opens playback from a trip', async () => {
    const { navigation } = await renderVehicleTrips();

    await pressButton(/09:00 – 09:14/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'TripPlayback',
      params: { tripId: 'morning' },
    });
  });
});

describe('filters', () => {
  it('changes the day from the week strip', async () => {
    await renderVehicleTrips();

    await pressByRole('radio', 'Wed 6 Jan');

    expect(await screen.findByText('No trips for this date')).toBeOnTheScreen();
  });

  it('requests the 23 hours of the day that daylight saving time starts', async () => {
    const requests = recordRequests('get', '/trips');

    await renderVehicleTrips('2026-03-08');
    await advanceTime(100);

    expect(requests[0].query).toMatchObject({
      from: '2026-03-08T05:00:00.000Z',
      to: '2026-03-09T04:00:00.000Z',
    });
  });

  it('lists only the trips in a typed time window', async () => {
    await renderVehicleTrips();

    await applyTimeWindow('8', '930');

    expect(await findTripCards()).toHaveLength(1);
    expect(screen.getByText('Between 08:00 and 09:30')).toBeOnTheScreen();
  });

  it.each([
    ['14', '9', 'Enter a time after the start.'],
    ['99', '', 'Enter a time such as 9:30 or 1730.'],
  ])('refuses the window from %j to %j', async (start, end, expected) => {
    await renderVehicleTrips();

    await applyTimeWindow(start, end);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('narrows the whole fleet to a picked vehicle', async () => {
    mockTrips.value = [truckTrip, morningTrip];
    await renderScreen('Trips', { role: 'inspector' });
    await screen.findByText('09:00 – 09:14');

    await pressButton('Vehicle: All vehicles');
    await pressByRole('radio', /Truck 12/);

    expect(await screen.findByRole('button', { name: 'Vehicle: Truck 12' })).toBeOnTheScreen();
    expect(await findTripCards()).toHaveLength(1);
  });

  it('shows an operator their trips in a vehicle that is no longer theirs', async () => {
    mockVehicles.value = [];
    mockTrips.value = [truckTrip];

    await renderScreen('Trips', { role: 'operator' });

    expect((await findTripCards())[0]).toHaveTextContent(/Truck 12/);
  });
});

describe('loading', () => {
  it('refreshes the trips and the totals on a pull', async () => {
    await renderVehicleTrips();
    await findTripCards();

    mockTrips.value.unshift(buildRunningTrip());
    await pullToRefresh();

    expect(await screen.findByText('15.9 km')).toBeOnTheScreen();
    expect(await findTripCards()).toHaveLength(3);
  });

  it('keeps the trips under the offline banner', async () => {
    await renderVehicleTrips();
    await findTripCards();

    await setNetworkConnected(false);

    expect(screen.getByText('Offline — data from 14:22')).toBeOnTheScreen();
    expect(await findTripCards()).toHaveLength(2);
  });

  it('loads the trips on Retry', async () => {
    disconnectApi();
    await renderVehicleTrips();
    await screen.findByRole('button', { name: 'Retry' });

    mockServer.resetHandlers();
    await pressButton('Retry');

    expect(await findTripCards()).toHaveLength(2);
  });
});
