import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { FocusedStatusBar, MapPanel } from '@/components/ui';
import type { LatestPosition } from '@/types/api';
import type { MapViewProps } from '@/types/map';
import { buildGeofence, mockGeofences } from '@dev/mock-api/data/geofences';
import { buildLatestPosition, buildVehicle, mockVehicles } from '@dev/mock-api/data/vehicles';
import { advanceTime } from '@test/clock';
import { setAppState, setNetworkConnected } from '@test/device-events';
import { getMapMarker, getMapProps } from '@test/fake-map-view';
import { emitSocketMessage } from '@test/fake-web-socket';
import { fillField, pressButton, pressByRole } from '@test/interactions';
import { failRequests, mockServer, recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

async function renderLiveMap(options?: Parameters<typeof renderScreen<'LiveMap'>>[1]) {
  const result = await renderScreen('LiveMap', options);
  await screen.findByText(/^\d+ vehicles?$/);
  return result;
}

function setFleet(...positions: Partial<LatestPosition>[]) {
  mockVehicles.value = positions.map((overrides, index) => {
    const id = `vehicle-${index + 1}`;
    return buildVehicle({ id, position: buildLatestPosition({ vehicleId: id, ...overrides }) });
  });
}

async function emitPosition(overrides: Partial<LatestPosition>) {
  await emitSocketMessage({ type: 'positions', positions: [buildLatestPosition(overrides)] });
  await advanceTime(1000);
}

function getMarkerLabels() {
  return getMapProps().markers.map(({ label }) => label);
}

describe('markers', () => {
  it('colors a marker by status and rotates it by heading', async () => {
    await renderLiveMap();

    expect(getMapMarker('vehicle-2')?.icon).toMatchObject({ color: '#F59E0B', heading: 343 });
  });

  it('omits a label that another marker would cover', async () => {
    setFleet({ name: 'North', lat: 43.6524 }, { name: 'South', lat: 43.65 });

    await renderLiveMap();

    expect(getMarkerLabels()).toEqual([undefined, 'South']);
  });

  it('omits a long label that would overlap an earlier one', async () => {
    setFleet(
      { name: 'Refrigerated van 1', lon: -79.4 },
      { name: 'Refrigerated van 2', lon: -79.392 },
    );

    await renderLiveMap();

    expect(getMarkerLabels()).toEqual(['Refrigerated van 1', undefined]);
  });

  it('zooms in on a pressed cluster', async () => {
    setFleet({ name: 'North', lat: 43.6505 }, { name: 'South', lat: 43.65 });
    await renderLiveMap();

    await pressButton('Group of 2 vehicles');

    expect(getMarkerLabels()).toEqual(['North', 'South']);
  });

  it('lists the vehicles of a cluster that zooming cannot separate', async () => {
    setFleet({}, {}, { lat: 43.7 });
    await renderLiveMap();

    await pressButton('Group of 2 vehicles');
    await pressButton('Group of 2 vehicles');

    expect(screen.getByText('2 vehicles here')).toBeOnTheScreen();
  });
});

it('leaves a distant vehicle of a large fleet out of the first view', async () => {
  setFleet(...Array(12).fill({}), { lat: 48.14, lon: 11.58 });

  await renderLiveMap();

  expect(getMapProps().camera.center.lon).toBeCloseTo(-79.3963, 2);
});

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

describe('filters', () => {
  it('filters markers and the list by status', async () => {
    await renderLiveMap();

    await pressByRole('radio', 'Idle 1');

    expect(getMarkerLabels()).toEqual(['Truck 12']);
    expect(screen.queryByText('Van 07')).toBeNull();
  });

  it.each([' truck ', 'ax-41207', 'Kováč'])('finds a vehicle by "%s"', async (search) => {
    await renderLiveMap();

    await fillField('Search name, plate or operator', search);
    await advanceTime(250);

    expect(getMarkerLabels()).toEqual(['Truck 12']);
  });

  it('clears filters that match nothing', async () => {
    await renderLiveMap();
    await pressByRole('radio', 'Parked 0');

    await pressButton('Clear filters');

    expect(screen.getByText('2 vehicles')).toBeOnTheScreen();
  });

  it('fits the camera to the matching vehicles', async () => {
    await renderLiveMap();
    await pressByRole('radio', 'Idle 1');

    await pressButton('Show all vehicles');

    expect(getMapProps().camera.center.lon).toBeCloseTo(-79.3531, 2);
  });
});

describe('geofence layer', () => {
  it('draws only active geofences', async () => {
    mockGeofences.value.push(buildGeofence({ id: 'paused', active: false }));
    await renderLiveMap();

    await screen.findByRole('button', { name: 'Hide geofences' });

    expect(getMapProps().circles).toMatchObject([{ radiusM: 500, color: '#EF4444' }]);
    expect(getMapProps().polygons).toMatchObject([{ color: '#10B981' }]);
  });

  it('hides the geofences', async () => {
    await renderLiveMap();

    await pressButton('Hide geofences');

    expect(getMapProps()).toMatchObject({ circles: [], polygons: [] });
  });

  it('requests no geofences for an operator', async () => {
    const requests = recordRequests('get', '/geofences');

    await renderLiveMap({ role: 'operator' });

    expect(requests).toEqual([]);
  });
});

describe('states', () => {
  it('points a manager of an empty workspace to Assets', async () => {
    setFleet();

    await renderLiveMap();

    expect(screen.getByText('No vehicles yet — add one in Assets')).toBeOnTheScreen();
  });

  it('offers no map buttons without vehicles', async () => {
    setFleet();

    await renderLiveMap();

    expect(screen.queryByRole('button', { name: 'Show all vehicles' })).toBeNull();
  });

  it('retries a failed load', async () => {
    failRequests('get', '/positions/latest');
    await renderScreen('LiveMap');
    await screen.findByText("Couldn't load this");
    mockServer.resetHandlers();

    await pressButton('Retry');

    await waitFor(() => expect(getMarkerLabels()).toEqual(['Truck 12', 'Van 07']));
  });

  it('keeps the vehicles while offline', async () => {
    await renderLiveMap();

    await setNetworkConnected(false);

    expect(screen.getByText(/^Offline — data from/)).toBeOnTheScreen();
    expect(screen.getByText('Van 07')).toBeOnTheScreen();
  });

  function FailingMapView({ onError }: MapViewProps) {
    useEffect(() => onError(new Error('invalid key')), [onError]);
    return null;
  }

  it.each([
    ['fails', FailingMapView, 0],
    ['has not loaded after 15 s', () => null, 15_000],
  ])('shows the list with a note when the map %s', async (_name, MapView, elapsedMs) => {
    await renderLiveMap({ services: { MapView } });

    await advanceTime(elapsedMs);

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Van 07')).toBeOnTheScreen();
  });
});
