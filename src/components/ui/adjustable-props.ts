import type { AccessibilityProps } from 'react-native';

/** Makes a view a slider to screen readers, whose swipes up and down call `onStep`. */
export function buildAdjustableProps(onStep: (direction: 1 | -1) => void): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
