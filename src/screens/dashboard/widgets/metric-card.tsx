import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Figure, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';

interface MetricCardProps {
  title: string;
  value: string;
  unit?: string;
  onPress: () => void;
  /** The breakdown below the figure. */
  children: ReactNode;
}

export function MetricCard({ title, value, unit, onPress, children }: MetricCardProps) {
  const figureSize = useIsNarrowScreen() ? 'small' : 'medium';
  return (
    <Card onPress={onPress} style={styles.card}>
      <Text variant="secondary">{title}</Text>
      <Figure size={figureSize} value={value} unit={unit} style={styles.figure} />
      {children}
    </Card>
  );
}

export function MetricRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: 15 },
  figure: { flexGrow: 1, marginTop: 1, marginBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
});
