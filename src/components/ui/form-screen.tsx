import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/use-is-offline';

import { Banner } from './banner';
import { Button, type ButtonProps } from './button';
import { Screen, type ScreenProps } from './screen';
import { FOOTER_HEIGHT } from './screen-footer';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  /** The button that stays above the keyboard. It is disabled while offline. */
  submit: ButtonProps;
  /** A failure that belongs to no field. */
  error?: string;
}

export function FormScreen({ submit, error, children, ...screenProps }: FormScreenProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  const footer = (
    <>
      {isOffline && <Banner icon="cloud-offline-outline" message={t('ui.offline.form')} />}
      {error && !isOffline ? <Banner tone="red" message={error} /> : null}
      <Button {...submit} disabled={isOffline || submit.disabled} />
    </>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_HEIGHT + 2 * spacing.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
