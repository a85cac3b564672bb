import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { DISABLED_OPACITY } from '@/constants/theme';

import { usePressFeedback } from './use-press-feedback';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  onPress: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every touchable: spring feedback, a light haptic and the `button` role by default. */
export function PressableScale({
  onPress,
  disabled,
  style,
  ...pressableProps
}: PressableScaleProps) {
  const { animatedStyle, pressHandlers } = usePressFeedback(
    onPress,
    disabled ? DISABLED_OPACITY : 1,
  );
  return (
    <AnimatedPressable
      accessibilityRole="button"
      disabled={disabled}
      style={[style, animatedStyle]}
      {...pressHandlers}
      {...pressableProps}
    />
  );
}
