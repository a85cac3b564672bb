import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from 'react-native-paper';

import { fontFamilies, radii, sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

import {
  BUTTON_CONTENT_COLORS,
  useButtonVariantStyles,
  type ButtonVariant,
} from './button-variants';
import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: number;
  /** Shown in the corner when positive, such as the number of active filters. */
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  variant = 'tonal',
  size = sizes.control,
  badgeCount = 0,
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();
  const variantStyles = useButtonVariantStyles();
  const borderRadius = size > sizes.touchTarget ? radii.control : radii.tile;
  return (
    <PressableScale
      aria-label={label}
      style={[
        styles.button,
        variantStyles[variant],
        { width: size, height: size, borderRadius },
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} color={BUTTON_CONTENT_COLORS[variant]} />
      {badgeCount > 0 && (
        <Badge size={18} style={styles.badge}>
          {badgeCount}
        </Badge>
      )}
    </PressableScale>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    backgroundColor: colors.primary,
    color: colors.onPrimary,
    fontFamily: fontFamilies.bold,
    fontSize: 11,
  },
}));
