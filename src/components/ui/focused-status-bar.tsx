import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { useAppTheme } from '@/hooks/use-app-theme';

/** Sets the status bar style while its screen is focused. Tab screens stay mounted when hidden. */
export function FocusedStatusBar({ isOnHeader = false }: { isOnHeader?: boolean }) {
  const { isDark } = useAppTheme();
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return <StatusBar style={isOnHeader || isDark ? 'light' : 'dark'} />;
}
