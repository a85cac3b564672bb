import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { BackHandler, Linking } from 'react-native';

import type { Role, VehicleRead } from '@/types/api';
import { buildLatestPosition, buildVehicle, mockVehicles } from '@dev/mock-api/data/vehicles';
import { getMapProps } from '@test/fake-map-view';
import { pressButton } from '@test/interactions';
import { emitPosition, renderLiveMap } from '@test/live-map';
import { disconnectApi } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function renderSnapshot(overrides: Partial<VehicleRead> = {}, role: Role = 'manager') {
  mockVehicles.value = [buildVehicle(overrides)];
  const result = await renderScreen('LiveMap', { role, params: { vehicleId: 'vehicle-1' } });
  await screen.findAllByRole('button', { name: /^(Trips|Call)$/ });
  return result;
}

describe('fields', () => {
  it('shows the age of the fix and the satellite count', async () => {
    await renderSnapshot({ position: buildLatestPosition({ ts: '2027-01-08T19:20:00Z' }) });

    expect(screen.getByText('Updated 2 min ago · 11 satellites')).toBeOnTheScreen();
  });

  it('shows the duration of the status', async () => {
    const position = buildLatestPosition({ statusSince: '2027-01-08T19:13:00Z' });

    await renderSnapshot({ position });

    expect(screen.getByText('for 9 min')).toBeOnTheScreen();
  });

  it('shows the current trip', async () => {
    await renderSnapshot();

    expect(screen.getByRole('button', { name: /Current trip/ })).toHaveTextContent(
      /14:08Started5.3\skmDistance14\sminDuration/,
    );
  });

  it('shows a locked engine', async () => {
    await renderSnapshot({ engineLocked: true });

    expect(screen.getByText('Engine locked')).toBeOnTheScreen();
  });

  it('explains a vehicle without a tracker', async () => {
    await renderSnapshot({ position: null, deviceId: null, device: null });

    expect(screen.getByText(/^No tracker yet/)).toBeOnTheScreen();
  });

  it('explains a vehicle outside the scope of the user', async () => {
    await renderScreen('LiveMap', { params: { vehicleId: 'unknown' } });

    expect(await screen.findByText("This vehicle isn't available")).toBeOnTheScreen();
  });

  it('shows the cached position when the server is unreachable', async () => {
    await renderLiveMap();
    disconnectApi();

    await pressButton('Van 07, Online');

    expect(await screen.findByText('Offline — details missing')).toBeOnTheScreen();
    expect(screen.getByText('343° NNW')).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('extends the trail to a socket position', async () => {
    await renderSnapshot();

    await emitPosition({ lon: -79.4 });

    expect(getMapProps().polylines[1].coordinates.at(-1)).toEqual({ lat: 43.6487, lon: -79.4 });
  });

  it('follows the vehicle', async () => {
    await renderSnapshot();

    await emitPosition({ lon: -79.4 });

    expect(getMapProps().camera.center.lon).toBeCloseTo(-79.4, 4);
  });

  it('stops following after a gesture', async () => {
    await renderSnapshot();
    const { camera, onGestureStart } = getMapProps();

    act(onGestureStart);
    await emitPosition({ lon: -79.4 });

    expect(getMapProps().camera).toBe(camera);
  });

  it('resumes following', async () => {
    await renderSnapshot();
    await pressButton('Following');
    await emitPosition({ lon: -79.4 });

    await pressButton('Follow');

    expect(getMapProps().camera.center.lon).toBeCloseTo(-79.4, 4);
  });

  it('returns to the view that the user had panned to', async () => {
    await renderLiveMap();
    act(() => getMapProps().onCameraIdle({ center: { lat: 43.65, lon: -79.39 }, zoom: 12 }));
    await pressButton('Van 07, Online');

    await pressButton('Back');

    expect(getMapProps().camera).toMatchObject({
      center: { lat: expect.closeTo(43.65, 5), lon: expect.closeTo(-79.39, 5) },
      zoom: 12,
    });
  });
});

it("closes on Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen('LiveMap');
  await pressButton('Van 07, Online');

  await act(async () =>
    addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(screen.getByText('2 vehicles')).toBeOnTheScreen();
});

describe('actions', () => {
  it.each<[Role, string[]]>([
    ['dispatcher', ['Trips', 'Commands', 'Call']],
    ['operator', ['Trips']],
    ['custodian', ['Call']],
  ])('offers the role %s only %j', async (role, expectedActions) => {
    await renderSnapshot({}, role);

    const actions = ['Trips', 'Commands', 'Call'].filter((name) =>
      screen.queryByRole('button', { name }),
    );

    expect(actions).toEqual(expectedActions);
  });

  it.each([
    ['Trips', 'Trips', { vehicleId: 'vehicle-1' }],
    ['Commands', 'Commands', { vehicleId: 'vehicle-1' }],
    ['TripPlayback', /Current trip/, { tripId: 'trip-running' }],
  ])('opens the %s screen', async (name, buttonName, params) => {
    const { navigation } = await renderSnapshot();

    await pressButton(buttonName);

    expect(navigation.getCurrentRoute()).toMatchObject({ name, params });
  });

  it('offers no commands for a vehicle without a tracker', async () => {
    await renderSnapshot({ position: null, deviceId: null, device: null });

    expect(screen.queryByRole('button', { name: 'Commands' })).toBeNull();
  });

  it('copies the address', async () => {
    await renderSnapshot();

    await pressButton('Copy address');

    expect(setStringAsync).toHaveBeenCalledWith('Spadina Ave, Downtown');
    expect(screen.getByText('Address copied')).toBeOnTheScreen();
  });

  it("opens the dialer with the operator's number", async () => {
    await renderSnapshot();
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

    await pressButton('Call');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+14165550107');
  });

  it('shows the number on a device without a dialer', async () => {
    await renderSnapshot();
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler for tel:'));

    await pressButton('Call');

    expect(screen.getByText(/Reach Dev Raman at \+14165550107/)).toBeOnTheScreen();
  });

  it.each([
    ['This vehicle has no operator to call', null],
    ['Dev Raman has no phone number yet', { id: 'operator-1', name: 'Dev Raman', phone: null }],
  ])('says "%s" instead of calling', async (expectedMessage, operator) => {
    await renderSnapshot({ operator });

    await pressButton('Call');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
