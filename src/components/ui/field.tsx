import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around any form control. */
export function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondary" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

export const useFieldStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.brand },
  invalidBox: { borderColor: colors.error },
  readOnlyBox: { backgroundColor: colors.divider },
  trailingButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
  },
}));
