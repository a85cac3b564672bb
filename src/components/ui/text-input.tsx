import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE, spacing, typography } from '@/constants/theme';
import { makeStyles, useAppTheme } from '@/hooks/use-app-theme';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input. A bottom sheet avoids the keyboard only for inputs that report their focus to it. */
export function TextInput({ onFocus, onBlur, ...inputProps }: TextInputProps) {
  const { colors, isDark } = useAppTheme();
  const styles = useStyles();
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function setKeyboardTarget(target: number | undefined) {
    sheetKeyboardState?.set((state) => ({ ...state, target }));
  }

  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.brand}
      selectionHandleColor={colors.brand}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.input}
      onFocus={(event) => {
        setKeyboardTarget(event.nativeEvent.target);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        if (sheetKeyboardState?.get().target === event.nativeEvent.target) {
          setKeyboardTarget(undefined);
        }
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    // The enclosing box indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
