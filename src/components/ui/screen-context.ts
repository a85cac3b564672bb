import { createContext } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { spacing } from '@/constants/theme';

interface ScreenContextValue {
  /** Padding that keeps the end of scrolling content clear of the tab bar or the home bar. */
  contentPaddingBottom: number;
  /** Drives the collapsing title. */
  onScroll?: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export const ScreenContext = createContext<ScreenContextValue>({
  contentPaddingBottom: spacing.lg,
});
