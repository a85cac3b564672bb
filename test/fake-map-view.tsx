import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { unprojectFromScreen } from '@/components/map/projection';
import type { MapMarker, MapViewProps, MarkerPose } from '@/types/map';

interface FakeMapState {
  /** The props of the most recently rendered map. */
  props?: MapViewProps;
  poses?: Map<string, MarkerPose>;
}

const state: FakeMapState = {};

/** Returns the current map's props: read its overlays and camera, or call a handler in `act`. */
export function getMapProps(): MapViewProps {
  if (!state.props) {
    throw new Error('no FakeMapView has rendered');
  }
  return state.props;
}

/** Returns the marker with `markerId`, merged with its last `moveMarker` pose. */
export function getMapMarker(markerId: string): (MapMarker & MarkerPose) | undefined {
  const marker = getMapProps().markers.find(({ id }) => id === markerId);
  return marker && { ...marker, ...state.poses?.get(markerId) };
}

/** Loads at once, reaches each camera at once and renders a marker as an empty button. */
export function FakeMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { camera, size, markers, onMarkerPress, onCameraIdle, onLoad } = props;
  const [poses] = useState(() => new Map<string, MarkerPose>());

  useEffect(() => {
    Object.assign(state, { props, poses });
  });
  useEffect(() => onLoad(), [onLoad]);
  useEffect(() => onCameraIdle(camera), [camera, onCameraIdle]);

  useImperativeHandle(ref, () => ({
    moveMarker: (markerId, pose) => poses.set(markerId, pose),
    getCoordinateAt: (point) => Promise.resolve(unprojectFromScreen(point, { ...camera, ...size })),
  }));

  return (
    <View testID="map-view">
      {markers.map(({ id, accessibilityLabel }) => (
        <Pressable
          key={id}
          role={onMarkerPress ? 'button' : 'img'}
          aria-label={accessibilityLabel}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}
