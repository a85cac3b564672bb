import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** The space above a screen's top controls. It keeps a margin where there is no status bar. */
export function useTopInset(): number {
  return Math.max(useSafeAreaInsets().top, spacing.md);
}
