import { advanceTime } from '@test/clock';
import { yamapModule } from '@test/mock-yandex-native';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PaperProvider } from 'react-native-paper';
import { captureRef } from 'react-native-view-shot';
import { Circle, Marker, Polyline } from 'react-native-yamap-plus';

import { darkTheme, lightTheme } from '@/constants/theme';
import type { MapMarker, MapViewHandle, MapViewProps } from '@/types/map';

import { createTrailPolylines } from '../overlay-styles';
import { createYandexMapView } from './yandex-map-view';

const mockSetCenter = jest.fn();
const mockGetWorldPoints = jest.fn();

jest.mock('react-native-yamap-plus/src/spec/commands/yamap', () => ({
  Commands: {
    setCenter: (_view: unknown, [options]: unknown[]) => mockSetCenter(options),
    getWorldPoints: (_view: unknown, [options]: unknown[]) => mockGetWorldPoints(options),
  },
}));

const CENTER = { lat: 52, lon: 13 };
const DESTINATION = { lat: 53, lon: 14 };

function buildMarker(overrides: Partial<MapMarker> = {}, heading = 90): MapMarker {
  const icon = { kind: 'vehicle', color: '#10B981', heading } as const;
  return { id: 'van', coordinate: CENTER, icon, accessibilityLabel: 'Van', ...overrides };
}

async function renderMap(
  overrides: Partial<MapViewProps> = {},
  { apiKey = 'test-key', theme = lightTheme } = {},
) {
  const MapView = createYandexMapView(apiKey);
  const props = {
    ref: createRef<MapViewHandle>(),
    camera: { center: CENTER, zoom: 12, durationMs: 600 },
    size: { width: 390, height: 844 },
    padding: { top: 0, right: 0, bottom: 0, left: 0 },
    markers: [],
    polylines: [],
    circles: [],
    polygons: [],
    onPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onGestureStart: jest.fn(),
    onCameraIdle: jest.fn(),
    onLoad: jest.fn(),
    onError: jest.fn(),
  };
  const buildElement = (changes: Partial<MapViewProps>) => (
    <PaperProvider theme={theme.paper}>
      <MapView {...props} {...changes} />
    </PaperProvider>
  );
  async function updateMap(changes: Partial<MapViewProps>) {
    screen.rerender(buildElement(changes));
    await completeCaptures();
  }
  render(buildElement(overrides));
  await completeCaptures();
  return { ...props, updateMap };
}

async function completeCaptures() {
  await advanceTime(0);
  for (const view of screen.queryAllByTestId('marker-capture', { includeHiddenElements: true })) {
    fireEvent(view, 'layout');
  }
  await advanceTime(20);
}

function emitMapEvent(eventName: string, nativeEvent = {}) {
  fireEvent(screen.getByTestId('yandex-map'), eventName, { nativeEvent });
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('initialization', () => {
  it('initializes MapKit with the API key', async () => {
    await renderMap();

    expect(yamapModule.init.mock.calls).toEqual([['test-key']]);
  });

  it('reports that the map has loaded', async () => {
    const { onLoad } = await renderMap();

    emitMapEvent('mapLoaded');

    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  it('mounts no native view when MapKit fails to initialize', async () => {
    yamapModule.init.mockRejectedValueOnce(new Error('invalid key'));

    const { onError } = await renderMap();

    expect(onError).toHaveBeenCalledWith(new Error('invalid key'));
    expect(screen.queryByTestId('yandex-map')).toBeNull();
  });

  it('rejects an empty API key without calling MapKit', async () => {
    const { onError } = await renderMap({}, { apiKey: '' });

    expect(onError).toHaveBeenCalledTimes(1);
    expect(yamapModule.init).not.toHaveBeenCalled();
  });

  it.each(['showUserPosition', 'followUser'])('omits the location prop %s', async (propName) => {
    await renderMap();

    expect(screen.getByTestId('yandex-map')).not.toHaveProp(propName);
  });

  it('enables night mode in the dark theme', async () => {
    await renderMap({}, { theme: darkTheme });

    expect(screen.getByTestId('yandex-map')).toHaveProp('nightMode', true);
  });
});

describe('camera', () => {
  it('animates to a new camera with a duration in seconds', async () => {
    const { updateMap } = await renderMap();

    await updateMap({ camera: { center: DESTINATION, zoom: 15, durationMs: 600 } });

    expect(mockSetCenter.mock.calls).toMatchObject([
      [{ center: DESTINATION, zoom: 15, duration: 0.6 }],
    ]);
  });

  it('reports the start and the end of a gesture once', async () => {
    const { onGestureStart, onCameraIdle } = await renderMap();

    for (const finished of [false, false, true]) {
      emitMapEvent('cameraPositionChange', {
        point: CENTER,
        zoom: 9,
        reason: 'GESTURES',
        finished,
      });
    }

    expect(onGestureStart).toHaveBeenCalledTimes(1);
    expect(onCameraIdle.mock.calls).toEqual([[{ center: CENTER, zoom: 9 }]]);
  });

  it('reports the coordinate of a press', async () => {
    const { onPress } = await renderMap();

    emitMapEvent('mapPress', { ...DESTINATION, target: 42 });

    expect(onPress).toHaveBeenCalledWith(DESTINATION);
  });

  it('converts a screen point through physical pixels', async () => {
    const { ref } = await renderMap();

    const coordinate = ref.current?.getCoordinateAt({ x: 10, y: 20 });
    const [{ id, points }] = mockGetWorldPoints.mock.lastCall;
    emitMapEvent('screenToWorldPointsReceived', { id, worldPoints: [DESTINATION] });

    expect(points).toEqual([{ x: 20, y: 40 }]);
    await expect(coordinate).resolves.toEqual(DESTINATION);
  });
});

describe('markers', () => {
  it('draws the icon and the label as bitmaps', async () => {
    await renderMap({ markers: [buildMarker({ label: 'Van 07' })] });

    expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props)).toMatchObject([
      { source: { uri: 'data:image/png;base64,AAAA' }, anchor: { x: 0.5, y: 0.5 } },
      { source: { uri: 'data:image/png;base64,AAAA' }, anchor: { x: 0.5, y: 0 } },
    ]);
  });

  it.each([
    [358, 1],
    [90, 2],
  ])('for headings 2 and %d captures %d bitmaps', async (heading, expectedCount) => {
    await renderMap({ markers: [buildMarker({}, 2), buildMarker({ id: 'truck' }, heading)] });

    expect(captureRef).toHaveBeenCalledTimes(expectedCount);
  });

  it('reports a failed capture', async () => {
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('out of memory'));

    const { onError } = await renderMap({ markers: [buildMarker()] });

    expect(onError).toHaveBeenCalledWith(new Error('out of memory'));
  });

  it('captures a view once although it is laid out again', async () => {
    jest.mocked(captureRef).mockReturnValueOnce(new Promise(() => {}));
    await renderMap({ markers: [buildMarker()] });

    await completeCaptures();

    expect(captureRef).toHaveBeenCalledTimes(1);
  });

  it('ignores a capture that fails because the map was unmounted', async () => {
    const capture = new Promise<string>((_resolve, reject) => {
      setTimeout(reject, 1000, new Error('No view found'));
    });
    jest.mocked(captureRef).mockReturnValueOnce(capture);
    const { onError } = await renderMap({ markers: [buildMarker()] });

    screen.unmount();
    await advanceTime(1000);

    expect(onError).not.toHaveBeenCalled();
  });

  it('renders only the marker that changed', async () => {
    const truck = { id: 'truck' };
    const { updateMap } = await renderMap({ markers: [buildMarker(), buildMarker(truck)] });
    const previousProps = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props);

    await updateMap({ markers: [buildMarker({ coordinate: DESTINATION }), buildMarker(truck)] });

    const [van, unchangedTruck] = screen.UNSAFE_getAllByType(Marker);
    expect(van.props.point).toEqual(DESTINATION);
    expect(unchangedTruck.props).toBe(previousProps[1]);
  });

  it('reports the id of a pressed marker', async () => {
    const { onMarkerPress } = await renderMap({ markers: [buildMarker()] });

    screen.UNSAFE_getByType(Marker).props.onPress();

    expect(onMarkerPress).toHaveBeenCalledWith('van');
  });

  it('moves a marker through the ref', async () => {
    const { ref } = await renderMap({ markers: [buildMarker()] });

    act(() => ref.current?.moveMarker('van', { coordinate: DESTINATION }));

    expect(screen.UNSAFE_getByType(Marker).props.point).toEqual(DESTINATION);
  });

  it.each([
    [280, 52.5],
    [700, 53],
  ])('after %d ms has moved an animated marker to latitude %d', async (elapsedMs, expectedLat) => {
    const { updateMap } = await renderMap({ markers: [buildMarker({ isAnimated: true })] });

    await updateMap({ markers: [buildMarker({ isAnimated: true, coordinate: DESTINATION })] });
    await advanceTime(elapsedMs);

    expect(screen.UNSAFE_getByType(Marker).props.point.lat).toBeCloseTo(expectedLat, 1);
  });
});

describe('shapes', () => {
  it('fills a circle with the tint of its outline', async () => {
    await renderMap({ circles: [{ id: 'yard', center: CENTER, radiusM: 500, color: '#EF4444' }] });

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      radius: 500,
      fillColor: '#EF444429',
    });
  });

  it('stacks polylines in array order', async () => {
    await renderMap({ polylines: createTrailPolylines([CENTER, DESTINATION]) });

    expect(screen.UNSAFE_getAllByType(Polyline).map(({ props }) => props.zIndex)).toEqual([2, 3]);
  });
});
