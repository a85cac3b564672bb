import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, radii, shadows, sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';

import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Also called for the selected segment, so that "Custom" can reopen its picker. */
  onChange: (value: Value) => void;
  variant?: 'surface' | 'header' | 'floating';
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  variant = 'surface',
  disabled,
  accessibilityLabel,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const isOnHeader = variant === 'header';
  const selectedStyle = isOnHeader ? styles.selectedOnHeader : styles.selected;
  const selectedColor = isOnHeader ? 'onHeaderSelected' : 'onPrimary';
  const unselectedColor = isOnHeader ? 'onHeaderSecondary' : 'textSecondary';

  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      style={[styles.track, styles[variant], style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant={isNarrow ? 'chip' : 'label'}
                color={isSelected ? selectedColor : unselectedColor}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.round },
  surface: { backgroundColor: colors.divider },
  header: { backgroundColor: colors.headerControl },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  touchTarget: { flex: 1, paddingVertical: spacing.xs },
  segment: {
    minHeight: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.chip / 2,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.primary },
  selectedOnHeader: { backgroundColor: colors.onHeader },
}));
