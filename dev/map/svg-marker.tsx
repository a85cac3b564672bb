import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MarkerIconView } from '@/components/map/marker-icon-view';
import {
  getLabelOffset,
  MarkerLabelView,
  MAX_LABEL_WIDTH,
} from '@/components/map/marker-label-view';
import { getMarkerZIndex } from '@/components/map/overlay-styles';
import { projectToScreen } from '@/components/map/projection';
import { useAnimatedMarker, type PoseListeners } from '@/components/map/use-animated-marker';
import { sizes } from '@/constants/theme';
import type { MapMarker, MapViewport } from '@/types/map';

interface SvgMarkerProps {
  marker: MapMarker;
  viewport: MapViewport;
  poseListeners: PoseListeners;
  onPress?: (markerId: string) => void;
}

export const SvgMarker = memo(function SvgMarker({
  marker,
  viewport,
  poseListeners,
  onPress,
}: SvgMarkerProps): ReactElement {
  const { coordinate, label, ...iconProps } = useAnimatedMarker(marker, poseListeners);
  const { x, y } = projectToScreen(coordinate, viewport);
  const transform = [{ translateX: x }, { translateY: y }];

  return (
    <>
      {label !== undefined && (
        <View aria-hidden style={[styles.label, { transform }]}>
          <MemoizedLabelView text={label} offset={getLabelOffset(marker.icon)} />
        </View>
      )}
      <View style={[styles.anchor, { transform, zIndex: getMarkerZIndex(marker.icon) }]}>
        <IconTarget {...iconProps} onPress={onPress} />
      </View>
    </>
  );
}, isEqual);

const MemoizedLabelView = memo(MarkerLabelView);

const IconTarget = memo(function IconTarget({
  id,
  icon,
  accessibilityLabel,
  onPress,
}: Omit<MapMarker, 'coordinate'> & Pick<SvgMarkerProps, 'onPress'>): ReactElement {
  if (!onPress) {
    return (
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={[styles.target, styles.inert]}
      >
        <MarkerIconView icon={icon} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      style={styles.target}
      onPress={() => onPress(id)}
    >
      <MarkerIconView icon={icon} />
    </Pressable>
  );
}, isEqual);

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: -sizes.touchTarget / 2,
    top: -sizes.touchTarget / 2,
    pointerEvents: 'box-none',
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: 0,
    left: -MAX_LABEL_WIDTH / 2,
    width: MAX_LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
