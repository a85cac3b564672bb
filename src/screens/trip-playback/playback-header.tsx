import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton, FocusedStatusBar } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTopInset } from '@/hooks/use-top-inset';

/** The back button over the map, with `children` as the buttons at the other end. */
export function PlaybackHeader({ children }: { children?: ReactNode }) {
  const paddingTop = useTopInset() + spacing.xs;
  return (
    <View style={[styles.header, { paddingTop }]}>
      <FocusedStatusBar />
      <BackButton variant="floating" />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: 10 },
});
