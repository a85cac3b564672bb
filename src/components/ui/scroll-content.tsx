import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { ScreenContext } from './screen-context';
import { useRefreshControl } from './use-refresh-control';

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull-to-refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a `Screen`, with the gutter and the gap between cards. */
export function ScrollContent({ children, onRefresh }: ScrollContentProps) {
  const { contentPaddingBottom, onScroll } = use(ScreenContext);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: contentPaddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
