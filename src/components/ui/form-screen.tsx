import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/use-is-offline';

import { Button, type ButtonProps } from './button';
import { FormStatus } from './form-status';
import { Screen, type ScreenProps } from './screen';
import { FOOTER_HEIGHT } from './screen-footer';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  /** The button that stays above the keyboard. It is disabled while offline. */
  submit: ButtonProps;
  /** A failure that belongs to no field. */
  error?: string;
}

export function FormScreen({ submit, error, children, ...screenProps }: FormScreenProps) {
  const isOffline = useIsOffline();

  const footer = (
    <>
      <FormStatus error={error} />
      <Button {...submit} disabled={isOffline || submit.disabled} />
    </>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_HEIGHT + 2 * spacing.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <View role="form" style={styles.fields}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
