import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './text';

interface KeyValueRowProps {
  label: string;
  value?: string;
  /** A pill or a control after the value. */
  right?: ReactNode;
}

export function KeyValueRow({ label, value, right }: KeyValueRowProps) {
  return (
    <View style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text weight="medium" align="right" style={styles.value}>
        {value}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
