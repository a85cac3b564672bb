import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { QUERY_CACHE_KEY } from '@/services/query-cache';
import type { Role } from '@/types/api';
import { buildAlert } from '@dev/mock-api/data/alerts';
import {
  buildProtectedTrip,
  buildRunningTrip,
  buildTrip,
  mockTrips,
} from '@dev/mock-api/data/trips';
import { advanceTime } from '@test/clock';
import { pullToRefresh } from '@test/device-events';
import { getMapMarker, getMapProps } from '@test/fake-map-view';
import { emitSocketMessage } from '@test/fake-web-socket';
import { pressButton, pressByRole } from '@test/interactions';
import { renderScreen } from '@test/render-screen';

// 12:00 in America/Toronto. The trip lasts 14 minutes.
const START = '2027-01-08T17:00:00Z';

async function renderPlayer(role: Role = 'manager', at?: string) {
  const params = { tripId: mockTrips.value[0].id, at };
  const result = await renderScreen('TripPlayback', { role, params });
  await screen.findByLabelText('Play');
  return result;
}

function getScrubber() {
  return screen.getByRole('adjustable', { name: 'Playback position' });
}

beforeEach(() => {
  mockTrips.value = [buildTrip({ start: START })];
});

describe('the map', () => {
  it('marks the alerts, the start, the stop and the vehicle', async () => {
    mockTrips.value[0].alerts = [buildAlert(), buildAlert({ id: 'no-fix', lat: null, lon: null })];

    await renderPlayer();

    expect(getMapProps().markers.map((marker) => marker.accessibilityLabel)).toEqual([
      'Entered Rail Yard',
      'Start',
      'Stop',
      'Van 07',
    ]);
  });

  it.each([
    ['Start', /12:00:00/],
    ['Stop', /12:14:00/],
  ])('seeks to the pressed %s marker', async (markerLabel, expectedTime) => {
    await renderPlayer('manager', '2027-01-08T17:05:00Z');

    await pressButton(markerLabel);

    expect(getScrubber()).toHaveAccessibilityValue({ text: expectedTime });
  });

  it('colors the path by speed', async () => {
    await renderPlayer();

    const [, ...segmentLines] = getMapProps().polylines;
    expect(segmentLines.map(({ color }) => color)).toEqual(['#3B82F6', '#F59E0B', '#3B82F6']);
  });

  it('fits the route of a running trip again when it grows', async () => {
    const { path } = mockTrips.value[0];
    mockTrips.value = [buildRunningTrip({ path: path.slice(0, 2) })];
    await renderPlayer();

    mockTrips.value[0].path = path;
    await advanceTime(31_000);

    expect(getMapProps().camera.center.lon).toBeCloseTo(-79.3747, 4);
  });

  it('pans to the marker when it leaves a zoomed-in view', async () => {
    await renderPlayer();
    act(getMapProps().onGestureStart);
    act(() => getMapProps().onCameraIdle({ center: { lat: 43.6498, lon: -79.3551 }, zoom: 18 }));
    await pressButton(/12:04:00/);

    await pressButton(/12:07:00/);

    expect(getMapProps().camera.zoom).toBe(18);
    expect(getMapProps().camera.center.lon).toBeCloseTo(-79.392, 5);
  });
});

describe('playing', () => {
  it.each([
    ['1×', /12:00:01/],
    ['4×', /12:00:04/],
    ['16×', /12:00:16/],
    ['60×', /12:01:0/],
  ])('advances at %s', async (rate, expectedTime) => {
    await renderPlayer();

    await pressByRole('tab', rate);
    await pressButton('Play');
    await advanceTime(1030);
    await pressButton('Pause');
    await advanceTime(1000);

    expect(getScrubber()).toHaveAccessibilityValue({ text: expectedTime });
  });

  it('moves the marker without rendering the map or the panel again', async () => {
    await renderPlayer();
    await pressButton('Play');
    await advanceTime(1000);
    const mapProps = getMapProps();
    const titleProps = screen.getByText('Port Lands to Downtown').props;
    const coordinate = getMapMarker('vehicle')?.coordinate;

    await advanceTime(2000);

    expect(getMapMarker('vehicle')?.coordinate).not.toEqual(coordinate);
    expect(getMapProps()).toBe(mapProps);
    expect(screen.getByText('Port Lands to Downtown').props).toBe(titleProps);
  });

  it("stops at the end with the trip's distance covered", async () => {
    await renderPlayer('manager', '2027-01-08T17:13:50Z');

    await pressButton('Play');
    await advanceTime(1000);

    expect(getScrubber()).toHaveAccessibilityValue({ text: /12:14:00 · 5.3\skm/ });
    expect(getMapMarker('vehicle')?.coordinate).toEqual({ lat: 43.6487, lon: -79.3963 });
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('restarts from the end', async () => {
    await renderPlayer('manager', '2027-01-08T17:14:00Z');

    await pressButton('Play');
    await advanceTime(500);

    expect(getScrubber()).toHaveAccessibilityValue({ text: /12:00:0/ });
  });

  it('opens a trip that has a single fix', async () => {
    const { path } = mockTrips.value[0];
    mockTrips.value = [buildRunningTrip({ durationS: 0, distanceKm: 0, path: path.slice(0, 1) })];

    await renderPlayer();

    expect(getScrubber()).toHaveAccessibilityValue({ text: /14:08:00 · 0\skm/ });
  });
});

describe('seeking', () => {
  it.each([
    ['2027-01-08T17:05:30Z', /12:05:30 · 2.3\skm/],
    ['2027-01-08T18:00:00Z', /12:14:00/],
  ])('opens at %s', async (at, expected) => {
    await renderPlayer('manager', at);

    expect(getScrubber()).toHaveAccessibilityValue({ text: expected });
  });

  it('mounts the marker at the opening time, for a map that loads late', async () => {
    await renderPlayer('manager', '2027-01-08T17:04:00Z');

    expect(getMapProps().markers.at(-1)?.coordinate).toEqual({ lat: 43.6502, lon: -79.3551 });
  });

  it('moves the marker to a tapped segment', async () => {
    await renderPlayer();

    await pressButton(/12:04:00/);

    expect(getMapMarker('vehicle')).toMatchObject({
      coordinate: { lat: 43.6502, lon: -79.3551 },
      label: expect.stringMatching(/72\skm\/h/),
    });
  });

  it('steps forward for a screen reader', async () => {
    await renderPlayer();

    await fireEventAsync(getScrubber(), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getScrubber()).toHaveAccessibilityValue({ text: /12:00:42/ });
  });

  it('keeps its position when a pull refreshes the trip', async () => {
    await renderPlayer();
    await pressButton(/12:04:00/);

    mockTrips.value[0].maxSpeedKmh = 99;
    await pullToRefresh();

    expect(await screen.findByText('99 km/h')).toBeOnTheScreen();
    expect(getScrubber()).toHaveAccessibilityValue({ text: /12:04:00/ });
  });
});

describe('access', () => {
  it('leaves a dispatcher with the summary when the open trip becomes protected', async () => {
    await renderPlayer('dispatcher');

    mockTrips.value = [buildProtectedTrip()];
    await emitSocketMessage({ type: 'changed', resource: 'assets' });

    expect(await screen.findByText('This trip is protected')).toBeOnTheScreen();
    expect(screen.getByText('5.3 km')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-view')).toBeNull();
  });

  it('opens the running trip for a custodian from the snapshot', async () => {
    mockTrips.value = [buildRunningTrip()];
    await renderScreen('LiveMap', { role: 'custodian', params: { vehicleId: 'vehicle-1' } });

    await pressButton(/Current trip/);

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('closes the running trip to a custodian once it has ended', async () => {
    mockTrips.value = [buildRunningTrip()];
    await renderPlayer('custodian');

    mockTrips.value = [];
    await advanceTime(31_000);

    expect(await screen.findByText(/only while it is in progress/)).toBeOnTheScreen();
  });

  it('keeps the path out of the offline cache', async () => {
    const { services } = await renderPlayer();

    await advanceTime(11_000);

    expect(await services.cacheStorage.getItem(QUERY_CACHE_KEY)).not.toContain('offsetS');
  });
});
