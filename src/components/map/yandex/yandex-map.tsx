import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { Animation, Yamap, type YamapProps, type YamapRef } from 'react-native-yamap-plus';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { MapViewProps } from '@/types/map';

import type { PoseListeners } from '../use-animated-marker';
import { CaptureLayer, useMarkerRasterizer } from './marker-rasterizer';
import { YandexMarker } from './yandex-marker';
import { YandexShapes } from './yandex-shapes';

const LOGO_POSITION = { horizontal: 'right', vertical: 'bottom' } as const;

/** Never pass `showUserPosition` or `followUser`: even `false` creates the location layer. */
export function YandexMap({
  ref,
  camera,
  padding,
  markers,
  polylines,
  circles,
  polygons,
  onPress,
  onMarkerPress,
  onGestureStart,
  onCameraIdle,
  onLoad,
  onError,
}: MapViewProps): ReactElement {
  const { isDark } = useAppTheme();
  const { jobs, rasterizeElement } = useMarkerRasterizer();
  const yamapRef = useRef<YamapRef>(null);
  const isGestureActiveRef = useRef(false);
  const [poseListeners] = useState<PoseListeners>(() => new Map());
  // iOS moves the camera whenever `initialRegion` changes, so it keeps the first value.
  const [initialCamera] = useState(camera);

  useImperativeHandle(ref, () => ({
    moveMarker: (markerId, pose) => poseListeners.get(markerId)?.(pose),
    getCoordinateAt: ({ x, y }) =>
      new Promise((resolve) => {
        const pixel = { x: convertToPixels(x), y: convertToPixels(y) };
        yamapRef.current?.getWorldPoints([pixel], ({ worldPoints }) => resolve(worldPoints[0]));
      }),
  }));

  useEffect(() => {
    if (camera !== initialCamera) {
      const { center, zoom, durationMs } = camera;
      yamapRef.current?.setCenter(center, zoom, 0, 0, durationMs / 1000, Animation.SMOOTH);
    }
  }, [camera, initialCamera]);

  const handleCameraChange: YamapProps['onCameraPositionChange'] = ({ nativeEvent }) => {
    const { point, zoom, reason, finished } = nativeEvent;
    const isGesture = reason === 'GESTURES';
    if (isGesture && !isGestureActiveRef.current) {
      onGestureStart();
    }
    isGestureActiveRef.current = isGesture && !finished;
    if (finished) {
      onCameraIdle({ center: point, zoom });
    }
  };

  return (
    <>
      <CaptureLayer jobs={jobs} onError={onError} />
      <Yamap
        ref={yamapRef}
        testID="yandex-map"
        style={StyleSheet.absoluteFill}
        initialRegion={{ ...initialCamera.center, zoom: initialCamera.zoom }}
        nightMode={isDark}
        rotateGesturesDisabled
        tiltGesturesDisabled
        logoPosition={LOGO_POSITION}
        logoPadding={{
          horizontal: convertToPixels(padding.right + spacing.sm),
          vertical: convertToPixels(padding.bottom + spacing.sm),
        }}
        onMapLoaded={onLoad}
        onMapPress={({ nativeEvent: { lat, lon } }) => onPress?.({ lat, lon })}
        onCameraPositionChange={handleCameraChange}
      >
        <YandexShapes circles={circles} polygons={polygons} polylines={polylines} />
        {markers.map((marker) => (
          <YandexMarker
            key={marker.id}
            marker={marker}
            poseListeners={poseListeners}
            rasterizeElement={rasterizeElement}
            onPress={onMarkerPress}
          />
        ))}
      </Yamap>
    </>
  );
}

/** MapKit measures the screen in physical pixels. */
function convertToPixels(points: number): number {
  return PixelRatio.getPixelSizeForLayoutSize(points);
}
