import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { radii, shadows, sizes, spacing, type Tone } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

import { Dot } from './dot';
import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  dotTone?: Tone;
  icon?: IconName;
  /** Adds a chevron, for a chip that opens a picker. */
  isDropdown?: boolean;
  /** A selected checkbox has a check mark. A button does not announce `selected`; its label must. */
  role?: 'button' | 'radio' | 'checkbox';
  /** Replaces the border with a shadow, for use over a map. */
  isFloating?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  selected = false,
  dotTone,
  isDropdown = false,
  role = 'button',
  isFloating = false,
  icon = role === 'checkbox' && selected ? 'checkmark' : undefined,
  ...pressableProps
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  const stateProps = role === 'button' ? {} : { role, 'aria-checked': selected };

  return (
    <PressableScale style={styles.touchTarget} {...stateProps} {...pressableProps}>
      <View style={[styles.chip, isFloating && styles.floating, selected && styles.selected]}>
        {dotTone && <Dot tone={dotTone} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {isDropdown && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </PressableScale>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines. By default the row scrolls, extending over the parent's 16 pt gutter. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap = false }: ChipRowProps) {
  const styles = useStyles();
  if (wrap) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  touchTarget: { paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  floating: { borderColor: colors.surface, boxShadow: shadows.floatingChip },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { maxWidth: 200 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  scrollingRow: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.sm,
  },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
