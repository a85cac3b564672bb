import type { Theme as NavigationTheme } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { applyOpacity, type ThemeColors, type Tone, type ToneColors } from './colors';
import { DISABLED_OPACITY } from './metrics';
import { fontFamilies } from './typography';

export interface Palette {
  isDark: boolean;
  colors: ThemeColors;
  tones: Record<Tone, ToneColors>;
}

const paperFonts = configureFonts({
  config: mapValues(MD3LightTheme.fonts, (_font, variant) => ({
    fontFamily: /^(body|default)/.test(variant) ? fontFamilies.regular : fontFamilies.semibold,
    fontWeight: 'normal' as const,
    letterSpacing: 0,
  })),
});

export function createPaperTheme({ isDark, colors, tones }: Palette): MD3Theme {
  // Paper uses `primary` for text as well as fills, so it maps to `brand`, which is light in dark mode.
  const onBrand = isDark ? colors.background : colors.onPrimary;
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    mode: 'exact',
    fonts: paperFonts,
    colors: {
      primary: colors.brand,
      onPrimary: onBrand,
      primaryContainer: colors.brandContainer,
      onPrimaryContainer: colors.brand,
      secondary: colors.brand,
      onSecondary: onBrand,
      secondaryContainer: colors.brandContainer,
      onSecondaryContainer: colors.brand,
      tertiary: tones.blue.text,
      onTertiary: onBrand,
      tertiaryContainer: tones.blue.tint,
      onTertiaryContainer: tones.blue.text,
      error: tones.red.text,
      onError: onBrand,
      errorContainer: tones.red.tint,
      onErrorContainer: tones.red.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.background,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: applyOpacity(colors.text, DISABLED_OPACITY),
      outline: colors.control,
      outlineVariant: colors.divider,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: tones.green.fill,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Palette): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.brand,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}
