import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, spacing, type Tone } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';

import { Text } from './text';

const VALUE_VARIANTS = {
  compact: 'section',
  small: 'figure',
  medium: 'figureMedium',
  large: 'figureLarge',
} as const;

interface FigureProps {
  value: string;
  unit?: string;
  /** Shown below the value. */
  label?: string;
  /** 16, 20, 24 or 32 pt. */
  size?: keyof typeof VALUE_VARIANTS;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Figure({ value, unit, label, size = 'small', tone, style }: FigureProps) {
  const styles = useStyles();
  return (
    <View accessible style={style}>
      <Text
        variant={VALUE_VARIANTS[size]}
        tone={tone}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {value}
        {unit ? (
          <Text
            variant={size === 'large' ? 'rowTitle' : 'secondary'}
            color="textSecondary"
            weight="medium"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.unit}
          >
            {` ${unit}`}
          </Text>
        ) : null}
      </Text>
      {label ? (
        <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

interface FigureRowProps {
  figures: readonly (FigureProps & { label: string })[];
  style?: StyleProp<ViewStyle>;
}

export function FigureRow({ figures, style }: FigureRowProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const dividerStyle = [styles.dividedColumn, isNarrow && styles.narrowColumn];
  // Keeps the columns nearly equal while letting a long value take more room.
  const minWidth = `${75 / figures.length}%` as const;
  return (
    <View style={[styles.row, style]}>
      {figures.map((figure, index) => (
        <Figure
          key={figure.label}
          size={isNarrow ? 'compact' : 'small'}
          {...figure}
          style={[styles.column, { minWidth }, index > 0 && dividerStyle]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  unit: { letterSpacing: 0 },
  row: { flexDirection: 'row' },
  column: { flexGrow: 1, flexShrink: 1, paddingRight: spacing.xs },
  dividedColumn: { paddingLeft: spacing.md, borderLeftWidth: 1, borderLeftColor: colors.divider },
  narrowColumn: { paddingLeft: spacing.sm },
}));
