import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { sizes } from '@/constants/theme';
import type { ScreenPoint } from '@/types/map';

const MIN_DRAG_DISTANCE = 2;

interface DragTargetProps {
  id: string;
  point: ScreenPoint;
  onDragStart: (id: string) => void;
  onDrag: (id: string, point: ScreenPoint) => void;
}

/** An invisible touch target over a handle's marker, because map markers cannot be dragged. */
export const DragTarget = memo(function DragTarget({
  id,
  point,
  onDragStart,
  onDrag,
}: DragTargetProps) {
  // From the finger to the handle's center, so that the handle does not jump when it is grabbed.
  const grabOffset = useSharedValue({ x: 0, y: 0 });

  const pan = Gesture.Pan()
    .withTestId(id)
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      grabOffset.set({ x: point.x - absoluteX, y: point.y - absoluteY });
    })
    .onStart(() => onDragStart(id))
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { x, y } = grabOffset.get();
      onDrag(id, { x: absoluteX + x, y: absoluteY + y });
    });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.target, { left: point.x, top: point.y }]} />
    </GestureDetector>
  );
}, isEqual);

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
  },
});
