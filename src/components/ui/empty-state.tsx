import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** For use inside a card, a section or a sheet. A short screen is always compact. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  compact = false,
}: EmptyStateProps) {
  const isCompact = useIsShortScreen() || compact;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 96} isRound />
      <View style={styles.text}>
        <Text variant={isCompact ? 'rowTitle' : 'compactTitle'} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="tonal" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingTop: '24%',
    paddingBottom: spacing.xxl,
  },
  compactContainer: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.lg },
  text: { maxWidth: 300, gap: 6 },
});
