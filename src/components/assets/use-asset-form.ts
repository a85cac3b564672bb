import { useNavigation, type StackActionType } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast, useDiscardConfirmation } from '@/components/ui';
import { applyServerErrors } from '@/utils/form-errors';

import type { AssetKind } from './asset-kind';

interface AssetFormOptions<Values extends FieldValues> {
  kind: AssetKind;
  isNew: boolean;
  form: UseFormReturn<Values>;
  /** Resolves to null if it has set an error on `form` itself. */
  saveAsset: (values: Values) => Promise<{ name: string; profileAction: StackActionType } | null>;
}

/** Saving a new asset opens its profile in place of the form. Saving an edit goes back. */
export function useAssetForm<Values extends FieldValues>({
  kind,
  isNew,
  form,
  saveAsset,
}: AssetFormOptions<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitting } = form.formState;
  const { discardSheet, allowLeaving } = useDiscardConfirmation(isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    const result = await saveAsset(values).catch((error) => applyServerErrors(error, form));
    if (!result) return;
    showToast(isNew ? t('assets.added', { name: result.name }) : t('assets.saved'));
    // The user may have left during a slow request.
    if (!navigation.isFocused()) return;
    allowLeaving();
    if (isNew) navigation.dispatch(result.profileAction);
    else navigation.goBack();
  });

  const screenProps = {
    title: t(isNew ? `${kind}.form.title` : `${kind}.edit`),
    error: errors.root?.server?.message,
    submit: {
      label: t(isNew ? `${kind}.form.submit` : 'assets.save'),
      loading: isSubmitting,
      onPress: () => void submitForm(),
    },
  };
  return { screenProps, discardSheet };
}
