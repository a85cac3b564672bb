import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';

import {
  darkColors,
  darkMapColors,
  darkTones,
  lightColors,
  lightMapColors,
  lightTones,
  type MapColors,
} from './colors';
import { createNavigationTheme, createPaperTheme, type Palette } from './library-themes';

export interface AppTheme extends Palette {
  mapColors: MapColors;
  paper: MD3Theme;
  navigation: NavigationTheme;
}

function createTheme(palette: Palette, mapColors: MapColors): AppTheme {
  return {
    ...palette,
    mapColors,
    paper: createPaperTheme(palette),
    navigation: createNavigationTheme(palette),
  };
}

export const lightTheme = createTheme(
  { isDark: false, colors: lightColors, tones: lightTones },
  lightMapColors,
);

export const darkTheme = createTheme(
  { isDark: true, colors: darkColors, tones: darkTones },
  darkMapColors,
);
