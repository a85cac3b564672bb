import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

/** Upper limit on the system text size multiplier. */
export const MAX_FONT_SCALE = 2;

/** The limit for text in headers and controls whose width is fixed. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

const { regular, semibold, bold } = fontFamilies;

export const typography = {
  largeTitle: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  compactTitle: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  figureLarge: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  figureMedium: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  figure: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.5 },
  section: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  pill: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
