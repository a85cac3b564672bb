import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, DeleteButton, FormStatus, ListRow, showToast } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDeleteComplianceItem, useUpdateComplianceItem } from '@/hooks/use-compliance';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { ComplianceItemRead } from '@/types/api';
import { formatDay } from '@/utils/days';
import { applyServerErrors } from '@/utils/form-errors';

import { createRenewalSchema } from './document-schemas';
import { DocumentStatusPill } from './document-status-pill';
import { ExpiryField } from './expiry-field';
import { formatExpiry } from './format-expiry';

interface RenewDocumentFormProps {
  item: ComplianceItemRead;
  onDone: () => void;
}

export function RenewDocumentForm({ item, onDone }: RenewDocumentFormProps) {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const isOffline = useIsOffline();
  const updateMutation = useUpdateComplianceItem(item.id);
  const deleteMutation = useDeleteComplianceItem();
  const form = useForm({
    resolver: zodResolver(createRenewalSchema(t)),
    defaultValues: { expiresOn: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const expiryField = useController({ control: form.control, name: 'expiresOn' }).field;
  const kind = t(`compliance.kinds.${item.kind}`);

  const submitForm = form.handleSubmit(async (request) => {
    try {
      await updateMutation.mutateAsync(request, { onSuccess: onDone });
      showToast(t('compliance.renew.done', { kind, date: formatDay(request.expiresOn) }));
    } catch (error) {
      applyServerErrors(error, form);
    }
  });

  async function deleteItem() {
    await deleteMutation.mutateAsync(item.id, { onSuccess: onDone });
    showToast(t('compliance.delete.done', { kind }));
  }

  return (
    <>
      <Card variant="inset" style={styles.summary}>
        <ListRow
          title={item.vehicleName}
          subtitle={formatExpiry(item)}
          pill={<DocumentStatusPill item={item} />}
        />
      </Card>
      <ExpiryField
        value={expiryField.value}
        termStartDay={item.status === 'expired' ? getToday() : item.expiresOn}
        error={errors.expiresOn?.message}
        onChange={expiryField.onChange}
      />
      <FormStatus error={errors.root?.server?.message} />
      <View style={styles.actions}>
        <DeleteButton
          label={t('compliance.delete.action')}
          title={t('compliance.delete.title')}
          message={t('compliance.delete.message', { kind, vehicleName: item.vehicleName })}
          onDelete={deleteItem}
        />
        <Button
          label={t('compliance.renew.action')}
          loading={isSubmitting}
          disabled={isOffline}
          onPress={() => void submitForm()}
          style={styles.submitButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 0 },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  submitButton: { flex: 1 },
});
