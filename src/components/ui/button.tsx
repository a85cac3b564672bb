import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing, typography } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import {
  BUTTON_CONTENT_COLORS,
  useButtonVariantStyles,
  type ButtonVariant,
} from './button-variants';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { usePressFeedback } from './use-press-feedback';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Reduces the padding and the label size, for several buttons in one row. */
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  loading = false,
  disabled = false,
  compact = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { backgroundColor, ...borderStyle } = useButtonVariantStyles()[variant];
  const { animatedStyle, pressHandlers } = usePressFeedback(onPress);
  const contentColor = disabled ? 'iconMuted' : BUTTON_CONTENT_COLORS[variant];
  const renderSpinner = () => <Spinner color={contentColor} />;
  const renderIcon = icon && (() => <Icon name={icon} color={contentColor} />);

  return (
    <Animated.View style={[style, animatedStyle]}>
      <PaperButton
        compact
        mode="contained"
        accessibilityLabel={accessibilityLabel}
        buttonColor={backgroundColor}
        textColor={colors[contentColor]}
        rippleColor="transparent"
        icon={loading ? renderSpinner : renderIcon}
        disabled={disabled}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.button, borderStyle]}
        contentStyle={[
          styles.content,
          variant === 'outline' && styles.outlineContent,
          compact && styles.compactContent,
        ]}
        labelStyle={[compact ? typography.rowTitle : typography.button, styles.label]}
        {...pressHandlers}
        onPress={loading ? undefined : pressHandlers.onPress}
      >
        {label}
      </PaperButton>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  content: { minHeight: sizes.control, paddingHorizontal: spacing.md },
  outlineContent: { minHeight: sizes.control - 2 },
  compactContent: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
