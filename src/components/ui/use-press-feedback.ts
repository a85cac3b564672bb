import * as Haptics from 'expo-haptics';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { springConfig } from '@/constants/theme';

const PRESSED_SCALE_DELTA = 0.03;
const PRESSED_OPACITY_DELTA = 0.25;

/** Returns an animated style and press handlers. With reduced motion only the opacity changes. */
export function usePressFeedback(onPress: () => void, restingOpacity = 1) {
  const scaleDelta = useReducedMotion() ? 0 : PRESSED_SCALE_DELTA;
  const progress = useSharedValue(0);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - PRESSED_OPACITY_DELTA * progress.get()),
    transform: [{ scale: 1 - scaleDelta * progress.get() }],
  }));

  const pressHandlers = {
    onPressIn: () => progress.set(withSpring(1, springConfig)),
    onPressOut: () => progress.set(withSpring(0, springConfig)),
    onPress: () => {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
      onPress();
    },
  };

  return { animatedStyle, pressHandlers };
}
