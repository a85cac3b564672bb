import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, FocusedStatusBar } from '@/components/ui';
import { spacing } from '@/constants/theme';

/** The back button over the map, with `children` as the buttons at the other end. */
export function PlaybackHeader({ children }: { children?: ReactNode }) {
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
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
