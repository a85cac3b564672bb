import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './text';

/** A caption below a card. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
