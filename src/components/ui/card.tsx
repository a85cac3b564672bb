import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, shadows, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

import { PressableScale } from './pressable-scale';

interface CardProps {
  children: ReactNode;
  /** `raised` stands on the screen background; `inset` is outlined, for use inside a sheet. */
  variant?: 'raised' | 'inset';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ variant = 'raised', onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles[variant], style];
  if (onPress) {
    return <PressableScale onPress={onPress} style={cardStyle} {...viewProps} />;
  }
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = makeStyles(({ colors }) => ({
  raised: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  inset: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
