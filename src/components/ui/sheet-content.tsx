import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

interface SheetContentProps {
  children: ReactNode;
  /** When false it fills a sheet of fixed height, for children that scroll by themselves. */
  isScrollable?: boolean;
}

export function useSheetBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.xl);
}

/** The body of a sheet: 20 pt gutter, 12 pt gap, clear of the home bar. */
export function SheetContent({ children, isScrollable = true }: SheetContentProps) {
  const contentStyle = [styles.content, { paddingBottom: useSheetBottomPadding() }];
  if (!isScrollable) {
    return <View style={[styles.fixed, contentStyle]}>{children}</View>;
  }
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View style={contentStyle}>{children}</View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  fixed: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: 2 },
});
