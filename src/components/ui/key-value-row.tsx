import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/constants/theme';

import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface KeyValueRowProps {
  label: string;
  value?: string;
  tone?: Tone;
  /** A pill or a control after the value. */
  right?: ReactNode;
  onPress?: () => void;
}

export function KeyValueRow({ label, value, tone, right, onPress }: KeyValueRowProps) {
  const content = (
    <>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text weight="medium" align="right" tone={tone} numberOfLines={2} style={styles.value}>
        {value}
      </Text>
      {right}
    </>
  );

  if (onPress) {
    return (
      <PressableScale onPress={onPress} style={[styles.row, styles.pressableRow]}>
        {content}
        <Icon name="chevron-forward" size={16} color="iconMuted" />
      </PressableScale>
    );
  }
  return <View style={styles.row}>{content}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  pressableRow: { minHeight: sizes.touchTarget },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
