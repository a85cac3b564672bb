import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormScreen,
  FormTextField,
  showToast,
  Text,
  TextField,
  useDiscardConfirmation,
} from '@/components/ui';
import { useCurrentUser } from '@/context/session';
import { useChangePassword } from '@/hooks/use-change-password';
import { applyServerErrors } from '@/utils/form-errors';

const MIN_PASSWORD_LENGTH = 8;

function createPasswordSchema(t: TFunction) {
  return z
    .object({
      currentPassword: z.string().min(1, t('changePassword.currentRequired')),
      newPassword: z
        .string()
        .min(MIN_PASSWORD_LENGTH, t('changePassword.tooShort', { count: MIN_PASSWORD_LENGTH })),
      confirmation: z.string(),
    })
    .refine((values) => values.newPassword !== values.currentPassword, {
      path: ['newPassword'],
      error: t('changePassword.unchanged'),
    })
    .refine((values) => values.confirmation === values.newPassword, {
      path: ['confirmation'],
      error: t('changePassword.mismatch'),
    });
}

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useCurrentUser();
  const { mutateAsync: changePassword } = useChangePassword();
  const form = useForm({
    resolver: zodResolver(createPasswordSchema(t)),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const { discardSheet, allowLeaving } = useDiscardConfirmation(isDirty);

  const submitForm = form.handleSubmit(async ({ currentPassword, newPassword }) => {
    try {
      await changePassword({ currentPassword, newPassword });
    } catch (error) {
      applyServerErrors(error, form);
      return;
    }
    showToast(t('changePassword.saved'));
    // The user may have left during a slow request.
    if (!navigation.isFocused()) return;
    allowLeaving();
    navigation.goBack();
  });

  const fieldProps = {
    control: form.control,
    icon: 'lock-closed-outline',
    secureTextEntry: true,
    autoCapitalize: 'none',
    autoCorrect: false,
  } as const;

  return (
    <FormScreen
      title={t('changePassword.title')}
      error={errors.root?.server?.message}
      submit={{
        label: t('changePassword.submit'),
        loading: isSubmitting,
        onPress: () => void submitForm(),
      }}
    >
      {/* Tells a password manager which account to update. */}
      <TextField
        editable={false}
        label={t('signIn.email')}
        icon="mail-outline"
        autoComplete="username"
        value={email}
      />
      <FormTextField
        {...fieldProps}
        name="currentPassword"
        label={t('changePassword.current')}
        hint={t('changePassword.currentHint')}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...fieldProps}
        name="newPassword"
        label={t('changePassword.new')}
        hint={t('changePassword.newHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      <FormTextField
        {...fieldProps}
        name="confirmation"
        label={t('changePassword.confirmation')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Text variant="secondary">{t('changePassword.note')}</Text>
      {discardSheet}
    </FormScreen>
  );
}
