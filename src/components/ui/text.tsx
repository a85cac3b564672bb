import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
  type Tone,
} from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` and `caption` variants, else `text`. */
  color?: ColorName;
  /** Overrides `color`. */
  tone?: Tone;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses fixed-width digits, for figures that change. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text',
  tone,
  weight,
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps) {
  const { colors, tones } = useAppTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        { color: tone ? tones[tone].text : colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // In a row, one long word must not push its neighbors out of view.
  text: { minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
});
