import { screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { MapViewProps } from '@/types/map';
import { buildGeofence, mockGeofences } from '@dev/mock-api/data/geofences';
import { advanceTime } from '@test/clock';
import { setNetworkConnected } from '@test/device-events';
import { getMapMarker, getMapProps } from '@test/fake-map-view';
import { fillField, pressButton, pressByRole } from '@test/interactions';
import { getMarkerLabels, renderLiveMap, setFleet } from '@test/live-map';
import { failRequests, mockServer, recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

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
