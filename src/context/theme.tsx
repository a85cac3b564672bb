import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '@/constants/theme';

import { useDeviceSettings } from './device-settings';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { appearance } = useDeviceSettings();
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;
  return <PaperProvider theme={theme.paper}>{children}</PaperProvider>;
}
