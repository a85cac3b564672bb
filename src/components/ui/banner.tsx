import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TextLink, type TextLinkProps } from './text-link';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: TextLinkProps;
  /** Puts `action` below a message that needs the whole width. */
  isStacked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'amber',
  icon = 'alert-circle-outline',
  action,
  isStacked = false,
  style,
}: BannerProps) {
  const backgroundColor = useAppTheme().tones[tone].tint;
  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} tone={tone} />
      <View style={[styles.content, isStacked && styles.stackedContent]}>
        <Text role="alert" aria-live="polite" variant="label" tone={tone} style={styles.message}>
          {message}
        </Text>
        {action && <TextLink tone={isStacked ? 'brand' : tone} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stackedContent: { flexDirection: 'column', alignItems: 'flex-start' },
  message: { flexShrink: 1 },
});
