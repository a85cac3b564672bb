import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes, spacing, type Tone } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';

import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string | null;
  /** Defaults to 1, or 2 on a narrow screen. 0 removes the limit. */
  subtitleLineCount?: number;
  left?: ReactNode;
  right?: ReactNode;
  /** At the row's end. On a narrow screen it follows the title, leaving the subtitle its full width. */
  pill?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `right` or `pill`. */
  hasChevron?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  subtitleLineCount,
  left,
  right,
  pill,
  onPress,
  hasChevron = Boolean(onPress) && !right && !pill,
  disabled,
  style,
  ...accessibilityProps
}: ListRowProps) {
  const isNarrow = useIsNarrowScreen();
  const lineCount = isNarrow ? 2 : 1;
  const content = (
    <>
      {left}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" tone={titleTone} numberOfLines={lineCount} style={styles.text}>
            {title}
          </Text>
          {isNarrow && pill}
        </View>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={subtitleLineCount ?? lineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {!isNarrow && pill}
      {right}
      {hasChevron && <Icon name="chevron-forward" size={18} color="iconMuted" />}
    </>
  );

  if (onPress) {
    return (
      <PressableScale
        onPress={onPress}
        disabled={disabled}
        style={[styles.row, style]}
        {...accessibilityProps}
      >
        {content}
      </PressableScale>
    );
  }
  return (
    <View style={[styles.row, style]} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
