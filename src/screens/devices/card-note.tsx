import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

export function CardNote({ text }: { text: string }) {
  return (
    <Text variant="secondary" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.md },
});
