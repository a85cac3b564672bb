import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Coordinate } from '@/types/map';
import { buildGeofence, mockGeofences } from '@dev/mock-api/data/geofences';
import { setNetworkConnected } from '@test/device-events';
import { getMapProps } from '@test/fake-map-view';
import { fillField, pressButton, pressByRole, pressSheetButton } from '@test/interactions';
import { failRequests, recordRequests } from '@test/mock-server';
import { renderScreen } from '@test/render-screen';

const CIRCLE_ID = 'geofence-1';
const POLYGON_ID = 'geofence-2';
const SOUTH_WEST = { lat: 43.64, lon: -79.39 };
const SOUTH_EAST = { lat: 43.64, lon: -79.38 };
const NORTH_EAST = { lat: 43.65, lon: -79.38 };
const NORTH_WEST = { lat: 43.65, lon: -79.39 };

async function renderEditor(geofenceId?: string, distanceUnit: 'km' | 'mi' = 'km') {
  const options = { canGoBack: true, params: { geofenceId }, deviceSettings: { distanceUnit } };
  const result = await renderScreen('GeofenceEditor', options);
  await screen.findByTestId('map-view');
  return result;
}

async function tapMap(coordinate: Coordinate) {
  await act(async () => getMapProps().onPress?.(coordinate));
}

async function drawPolygon(...vertices: Coordinate[]) {
  await pressByRole('tab', 'Polygon');
  for (const vertex of vertices) await tapMap(vertex);
}

async function dragHandleEast(handleId: string, distance: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(handleId), [
      { state: State.BEGAN, absoluteX: 0 },
      { state: State.ACTIVE, absoluteX: 0 },
      { state: State.ACTIVE, absoluteX: distance },
    ]),
  );
}

async function saveGeofence() {
  await pressButton('Save geofence');
  await screen.findByText(/ saved$/);
}

describe('a new geofence', () => {
  it('starts over the fleet', async () => {
    await renderEditor();

    expect(getMapProps().camera.center.lon).toBeCloseTo(-79.3747, 4);
  });

  it("saves a circle from values in the user's units", async () => {
    const requests = recordRequests('post', '/geofences');
    await renderEditor(undefined, 'mi');

    await tapMap(SOUTH_WEST);
    await pressByRole('radio', 'Speed');
    await fillField('Name', ' School ');
    await fillField('Radius', '1000');
    await fillField('Speed limit', '12,5');
    await saveGeofence();

    expect(requests[0].body).toEqual({
      name: 'School',
      type: 'speed',
      shape: 'circle',
      center: SOUTH_WEST,
      radiusM: 304.8,
      vertices: null,
      speedLimitKmh: 20.1168,
      notifyOn: ['speeding'],
    });
  });

  it('saves a polygon without its undone vertex', async () => {
    const requests = recordRequests('post', '/geofences');
    await renderEditor();
    await fillField('Name', 'Yard');
    await drawPolygon(SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST);

    await pressButton('Undo');
    await saveGeofence();

    expect(requests[0].body).toMatchObject({ vertices: [SOUTH_WEST, SOUTH_EAST, NORTH_EAST] });
  });

  it('shows crossing edges at once', async () => {
    await renderEditor();

    await drawPolygon(SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Edges can't cross/);
    expect(getMapProps().polylines.map(({ coordinates }) => coordinates)).toEqual([
      [SOUTH_WEST, NORTH_EAST],
      [SOUTH_EAST, NORTH_WEST],
    ]);
  });

  it('names every missing value', async () => {
    await renderEditor();
    await pressByRole('radio', 'Speed');

    await pressButton('Save geofence');

    expect(screen.getByText('Tap the map to place the centre first.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter 5 to 200 km/h.')).toBeOnTheScreen();
  });

  it('asks before discarding a drawing', async () => {
    await renderEditor();
    await tapMap(SOUTH_WEST);

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a saved geofence', () => {
  it('keeps its metric values when it is saved in miles', async () => {
    mockGeofences.value = [buildGeofence({ type: 'speed', radiusM: 500, speedLimitKmh: 60 })];
    const requests = recordRequests('patch', `/geofences/${CIRCLE_ID}`);
    await renderEditor(CIRCLE_ID, 'mi');

    await saveGeofence();

    expect(requests[0].body).toMatchObject({ radiusM: 500, speedLimitKmh: 60 });
  });

  it('keeps its events when its type changes', async () => {
    await renderEditor(CIRCLE_ID);

    await pressByRole('radio', 'Allowed');

    expect(screen.getByRole('checkbox', { name: 'Enters' })).toBeChecked();
  });

  it('limits a dragged radius to the maximum', async () => {
    await renderEditor(CIRCLE_ID);

    await dragHandleEast('radius', 100_000);

    expect(screen.getByLabelText('Radius')).toHaveDisplayValue('50000');
  });

  it.each([
    ['a tap that moved the center', () => tapMap(NORTH_EAST)],
    ['a drag of the radius', () => dragHandleEast('radius', 30)],
  ])('undoes %s', async (_name, changeCircle) => {
    await renderEditor(CIRCLE_ID);
    await changeCircle();

    await pressButton('Undo');

    expect(getMapProps().circles).toMatchObject([
      { center: { lat: 43.6392, lon: -79.4125 }, radiusM: 500 },
    ]);
  });

  it('moves a dragged vertex', async () => {
    await renderEditor(POLYGON_ID);

    await dragHandleEast('vertex-0', 30);

    expect(getMapProps().polygons[0].vertices[0].lon).toBeGreaterThan(-79.357);
  });

  it('undoes a drag without removing a vertex', async () => {
    await renderEditor(POLYGON_ID);
    await dragHandleEast('vertex-0', 30);

    await pressButton('Undo');

    expect(getMapProps().polygons[0].vertices.map(({ lon }) => lon)).toEqual([
      -79.3575, -79.344, -79.341, -79.3545,
    ]);
  });

  it.each([
    ['name', 'duplicate', /already/],
    ['vertices', 'polygon_too_wide', /180° meridian/],
  ])("shows the server's error for %s", async (field, code, expectedText) => {
    failRequests('patch', '/geofences/:id', {
      status: 422,
      code: 'validation_error',
      fieldErrors: [{ field, code }],
    });
    await renderEditor(POLYGON_ID);

    await pressButton('Save geofence');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });

  it('is deleted after confirmation', async () => {
    const { navigation } = await renderEditor(CIRCLE_ID);
    await pressButton('Delete geofence');

    await pressSheetButton('Delete geofence');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('More'));
    expect(mockGeofences.value.map(({ id }) => id)).toEqual([POLYGON_ID]);
  });

  it('cannot be saved or deleted while offline', async () => {
    await renderEditor(CIRCLE_ID);

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Save geofence' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete geofence' })).toBeDisabled();
  });

  it('explains an id that no longer exists', async () => {
    await renderScreen('GeofenceEditor', { params: { geofenceId: 'deleted' } });

    expect(await screen.findByText('This geofence no longer exists')).toBeOnTheScreen();
  });
});
