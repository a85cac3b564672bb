import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { Dot } from './dot';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface PillProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone, hasDot = false, icon, accessibilityLabel, style }: PillProps) {
  const backgroundColor = useAppTheme().tones[tone].tint;
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor }]}>
        {hasDot && <Dot tone={tone} size={6} />}
        {icon && <Icon name={icon} tone={tone} size={13} />}
        <Text
          variant="pill"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          accessibilityLabel={accessibilityLabel}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its content width inside a column without overriding a row's alignment.
  container: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
});
