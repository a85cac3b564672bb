import { act, screen } from '@testing-library/react-native';

import { FocusedStatusBar, MapPanel } from '@/components/ui';
import { advanceTime } from '@test/clock';
import { setAppState } from '@test/device-events';
import { getMapMarker, getMapProps } from '@test/fake-map-view';
import { pressByRole } from '@test/interactions';
import { emitPosition, getMarkerLabels, renderLiveMap, setFleet } from '@test/live-map';
import { recordRequests } from '@test/mock-server';

describe('updates', () => {
  it('moves the marker to a socket position', async () => {
    await renderLiveMap();

    await emitPosition({ lat: 43.66 });

    expect(getMapMarker('vehicle-1')?.coordinate.lat).toBe(43.66);
  });

  it('keeps the camera when a vehicle moves', async () => {
    await renderLiveMap();
    const { camera } = getMapProps();

    await emitPosition({ lat: 43.66 });

    expect(getMapProps().camera).toBe(camera);
  });

  it('ignores a late socket position', async () => {
    await renderLiveMap();

    await emitPosition({ lat: 43.66, ts: '2020-01-01T00:00:00Z' });

    expect(getMapMarker('vehicle-1')?.coordinate.lat).toBe(43.6487);
  });

  it('moves to the first position of an empty workspace', async () => {
    setFleet();
    await renderLiveMap();

    await emitPosition({});

    expect(getMarkerLabels()).toEqual(['Van 07']);
    expect(getMapProps().camera.zoom).toBe(14);
  });

  it('refreshes after 10 s although socket positions arrive', async () => {
    await renderLiveMap();
    await advanceTime(5000);
    const requests = recordRequests('get', '/positions/latest');

    await emitPosition({ lat: 43.66 });
    await advanceTime(4000);

    expect(requests).toHaveLength(1);
  });

  it('stops refreshing on another tab', async () => {
    const { navigation } = await renderLiveMap();
    await act(async () => navigation.navigate('Tabs', { screen: 'More' }));
    const requests = recordRequests('get', '/positions/latest');

    await advanceTime(20_000);

    expect(requests).toEqual([]);
  });

  it('stops refreshing in the background', async () => {
    await renderLiveMap();
    await setAppState('background');
    const requests = recordRequests('get', '/positions/latest');

    await advanceTime(20_000);

    expect(requests).toEqual([]);
  });
});

describe('rendering on a socket position', () => {
  it("updates the vehicle's row", async () => {
    await renderLiveMap();

    await emitPosition({ address: 'Laird Dr, Leaside' });

    expect(screen.getByText('Laird Dr, Leaside')).toBeOnTheScreen();
  });

  it('updates the count of the new status', async () => {
    await renderLiveMap();

    await emitPosition({ status: 'parked' });

    expect(screen.getByRole('radio', { name: 'Parked 1' })).toBeOnTheScreen();
  });

  it('adds a vehicle that now matches the filter to the list', async () => {
    await renderLiveMap();
    await pressByRole('radio', 'Idle 1');

    await emitPosition({ status: 'idle' });

    expect(screen.getByText('Van 07')).toBeOnTheScreen();
  });

  // A component that renders again gives each of its children a new props object.
  it.each([
    ['the screen', () => screen.UNSAFE_getByType(FocusedStatusBar)],
    ['the panel', () => screen.UNSAFE_getByType(MapPanel)],
    ['the list', () => screen.UNSAFE_getByProps({ keyboardDismissMode: 'on-drag' })],
    ["another vehicle's row", () => screen.getByText('Truck 12')],
    ['a chip whose count is unchanged', () => screen.getByText('Idle 1')],
  ])('skips %s', async (_name, getChild) => {
    await renderLiveMap();
    await advanceTime(1000);
    const previousProps = getChild().props;

    await emitPosition({ lat: 43.66, status: 'parked' });

    expect(Object.is(getChild().props, previousProps)).toBe(true);
  });
});

describe('list order', () => {
  const getFirstRow = () => screen.getAllByText(/^Van \d$/)[0];

  beforeEach(() => setFleet({ name: 'Van 1', status: 'parked' }, { name: 'Van 2' }));

  it('leads with a moving vehicle', async () => {
    await renderLiveMap();

    expect(getFirstRow()).toHaveTextContent('Van 2');
  });

  it('keeps the order when a status changes', async () => {
    await renderLiveMap();

    await emitPosition({ vehicleId: 'vehicle-1', name: 'Van 1', status: 'online' });

    expect(getFirstRow()).toHaveTextContent('Van 2');
  });
});
