import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { darkTheme, lightTheme, type AppTheme } from '@/constants/theme';

/** Returns the theme whose `paper` member was given to the enclosing `PaperProvider`. */
export function useAppTheme(): AppTheme {
  return useTheme().dark ? darkTheme : lightTheme;
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  return function useStyles() {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
