import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner, Button, FormTextField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session';
import { applyServerErrors } from '@/utils/form-errors';

function createSignInSchema(t: TFunction) {
  return z.object({
    email: z
      .string()
      .trim()
      .min(1, t('signIn.emailRequired'))
      .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('signIn.emailInvalid') })),
    password: z.string().min(1, t('signIn.passwordRequired')),
  });
}

export function SignInForm() {
  const { t } = useTranslation();
  const { signIn, signInWithSso, hasExpired } = useSession();
  const [isSsoPending, setIsSsoPending] = useState(false);
  const form = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: { email: '', password: '' },
  });
  const { errors, isSubmitted, isSubmitting } = form.formState;
  const serverError = errors.root?.server?.message;

  const submitForm = form.handleSubmit(async (credentials) => {
    try {
      await signIn(credentials);
    } catch (error) {
      applyServerErrors(error, form);
    }
  });

  async function submitSso() {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    setIsSsoPending(true);
    try {
      await signInWithSso(form.getValues('email'));
    } catch (error) {
      applyServerErrors(error, form);
    }
    setIsSsoPending(false);
  }

  return (
    <View role="form" style={styles.form}>
      {hasExpired && !isSubmitted && (
        <Banner icon="time-outline" message={t('errors.unauthorized')} />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        // The form revalidates only after a submit, which single sign-on does not perform.
        onChange={() => form.clearErrors('email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('signIn.password')}
        icon="lock-closed-outline"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      {serverError ? <Banner tone="red" message={serverError} /> : null}
      <Button
        label={t('signIn.submit')}
        loading={isSubmitting}
        disabled={isSsoPending}
        onPress={() => void submitForm()}
        style={styles.submitButton}
      />
      <Button
        variant="outline"
        icon="business-outline"
        label={t('signIn.sso')}
        loading={isSsoPending}
        disabled={isSubmitting}
        onPress={() => void submitSso()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  submitButton: { marginTop: spacing.sm },
});
