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
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'amber',
  icon = 'alert-circle-outline',
  action,
  style,
}: BannerProps) {
  const backgroundColor = useAppTheme().tones[tone].tint;
  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} tone={tone} />
      <Text role="alert" aria-live="polite" variant="label" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && <TextLink tone={tone} {...action} />}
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
  message: { flex: 1 },
});
