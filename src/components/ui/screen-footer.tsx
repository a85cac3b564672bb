import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

/** Height of a footer with one button, above the keyboard. */
export const FOOTER_HEIGHT = sizes.control + 2 * spacing.md;

interface ScreenFooterProps {
  children: ReactNode;
  bottomInset: number;
}

export function ScreenFooter({ children, bottomInset }: ScreenFooterProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(bottomInset, spacing.md);
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.md }}
      style={[styles.footer, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
