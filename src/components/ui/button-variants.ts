import type { ColorName } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

export type ButtonVariant = 'filled' | 'tonal' | 'outline' | 'danger' | 'dangerTonal' | 'text';

export const BUTTON_CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'onPrimary',
  tonal: 'brand',
  outline: 'text',
  danger: 'onPrimary',
  dangerTonal: 'error',
  text: 'link',
};

export const useButtonVariantStyles = makeStyles(({ colors, tones }) => ({
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: tones.brand.tint },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  danger: { backgroundColor: colors.danger },
  dangerTonal: { backgroundColor: tones.red.tint },
  text: { backgroundColor: 'transparent' },
}));
