import { radii, shadows, sizes } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';

const ICON_COLORS = { header: 'onHeader', floating: 'text', filled: 'onPrimary' } as const;

interface RoundButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `header` is translucent on the gradient; `floating` and `filled` are opaque, for use over a map. */
  variant?: keyof typeof ICON_COLORS;
  size?: number;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  variant = 'header',
  size = sizes.touchTarget,
  ...pressableProps
}: RoundButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      style={[styles.button, styles[variant], { width: size, height: size }]}
      {...pressableProps}
    >
      <Icon name={icon} size={size / 2} color={ICON_COLORS[variant]} />
    </PressableScale>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  header: { backgroundColor: colors.headerControl },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  filled: { backgroundColor: colors.primary, boxShadow: shadows.card },
}));
