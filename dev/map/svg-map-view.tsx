import {
  useCallback,
  useImperativeHandle,
  useState,
  type ReactElement,
  type WheelEvent,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { unprojectFromScreen } from '@/components/map/projection';
import type { PoseListeners } from '@/components/map/use-animated-marker';
import type { MapViewProps } from '@/types/map';

import { MapCanvas } from './map-canvas';
import { SvgMarker } from './svg-marker';
import { useInteractiveCamera } from './use-interactive-camera';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;

/** The `MapView` stand-in: the demo city in SVG, and plain land everywhere else. */
export function SvgMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { size, markers, circles, polygons, polylines, onPress, onMarkerPress, onLoad } = props;
  const { camera, startGesture, panBy, zoomBy } = useInteractiveCamera(props);
  const [poseListeners] = useState<PoseListeners>(() => new Map());
  const hasPanned = useSharedValue(false);
  const viewport = { center: camera.center, zoom: camera.zoom, ...size };

  useImperativeHandle(ref, () => ({
    moveMarker: (markerId, pose) => poseListeners.get(markerId)?.(pose),
    getCoordinateAt: (point) => Promise.resolve(unprojectFromScreen(point, viewport)),
  }));

  // A marker moves with the pointer during a pan, so a browser reports the release as a click.
  const handleMarkerPress = useCallback(
    (markerId: string) => {
      if (!hasPanned.get()) {
        onMarkerPress?.(markerId);
      }
    },
    [hasPanned, onMarkerPress],
  );

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onStart(() => {
      hasPanned.set(true);
      startGesture();
    })
    .onChange(({ changeX, changeY }) => panBy({ x: changeX, y: changeY }))
    .onFinalize(() => requestAnimationFrame(() => hasPanned.set(false)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => startGesture())
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomBy(Math.log2(scaleChange), { x: focalX, y: focalY }),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => onPress?.(unprojectFromScreen(point, viewport)));

  const browserProps = {
    onWheel: ({ currentTarget, clientX, clientY, deltaY }: WheelEvent) => {
      const { left, top } = currentTarget.getBoundingClientRect();
      startGesture();
      zoomBy(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL, { x: clientX - left, y: clientY - top });
    },
  };

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View {...browserProps} style={StyleSheet.absoluteFill} onLayout={onLoad}>
        <GestureDetector gesture={tap}>
          <View testID="map-view" collapsable={false} style={StyleSheet.absoluteFill}>
            <MapCanvas
              viewport={viewport}
              circles={circles}
              polygons={polygons}
              polylines={polylines}
            />
          </View>
        </GestureDetector>
        {markers.map((marker) => (
          <SvgMarker
            key={marker.id}
            marker={marker}
            viewport={viewport}
            poseListeners={poseListeners}
            onPress={onMarkerPress && handleMarkerPress}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
