import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Text } from './text';
import { TextLink, type TextLinkProps } from './text-link';

interface SectionHeaderProps {
  title: string;
  link?: TextLinkProps;
  /** Set between `CardRow` items, where the parent adds no gap. */
  isListItem?: boolean;
}

export function SectionHeader({ title, link, isListItem = false }: SectionHeaderProps) {
  return (
    <View style={[styles.header, isListItem ? styles.listItem : styles.stackItem]}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {link && <TextLink {...link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingHorizontal: 2 },
  // Overlaps the parent's gaps so that the link's touch target stays inside this view.
  stackItem: { minHeight: sizes.touchTarget, marginTop: -6, marginBottom: -14 },
  listItem: { paddingVertical: 5 },
  title: { flex: 1 },
});
