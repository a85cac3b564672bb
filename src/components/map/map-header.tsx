import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton, FocusedStatusBar } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTopInset } from '@/hooks/use-top-inset';

interface MapHeaderProps {
  /** Defaults to the previous screen. */
  onBack?: () => void;
  /** The controls opposite the back button. */
  children?: ReactNode;
}

export function MapHeader({ onBack, children }: MapHeaderProps) {
  const paddingTop = useTopInset() + spacing.xs;
  return (
    <View style={[styles.header, { paddingTop }]}>
      <FocusedStatusBar />
      <BackButton variant="floating" onPress={onBack} />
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
