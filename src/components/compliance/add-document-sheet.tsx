import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Field,
  FormStatus,
  SegmentedControl,
  Sheet,
  showToast,
  type SheetControlProps,
} from '@/components/ui';
import { VehicleSelectField } from '@/components/vehicles/vehicle-select-field';
import { COMPLIANCE_KINDS } from '@/constants/compliance';
import { spacing } from '@/constants/theme';
import { useCreateComplianceItem } from '@/hooks/use-compliance';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { ComplianceKind } from '@/types/api';
import { applyServerErrors } from '@/utils/form-errors';

import { createDocumentSchema } from './document-schemas';
import { ExpiryField } from './expiry-field';

interface AddDocumentSheetProps extends SheetControlProps {
  /** Without it, the user chooses the vehicle. */
  vehicleId?: string;
  initialKind?: ComplianceKind;
}

function AddDocumentForm({
  vehicleId = '',
  initialKind = 'registration',
  onClose,
}: AddDocumentSheetProps) {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const isOffline = useIsOffline();
  const mutation = useCreateComplianceItem();
  const form = useForm({
    resolver: zodResolver(createDocumentSchema(t)),
    defaultValues: { vehicleId, kind: initialKind, expiresOn: '' },
  });
  const { control } = form;
  const { errors, isSubmitting } = form.formState;
  const vehicleField = useController({ control, name: 'vehicleId' }).field;
  const kindField = useController({ control, name: 'kind' }).field;
  const expiryField = useController({ control, name: 'expiresOn' }).field;

  const submitForm = form.handleSubmit(async (request) => {
    try {
      await mutation.mutateAsync(request, { onSuccess: onClose });
      showToast(t('compliance.add.done', { kind: t(`compliance.kinds.${request.kind}`) }));
    } catch (error) {
      applyServerErrors(error, form);
    }
  });

  return (
    <>
      {!vehicleId && (
        <VehicleSelectField
          vehicleId={vehicleField.value}
          placeholder={t('compliance.form.chooseVehicle')}
          error={errors.vehicleId?.message}
          onChange={vehicleField.onChange}
        />
      )}
      <Field label={t('compliance.form.kind')} error={errors.kind?.message}>
        <SegmentedControl
          accessibilityLabel={t('compliance.form.kind')}
          options={COMPLIANCE_KINDS.map((value) => ({
            value,
            label: t(`compliance.kinds.${value}`),
          }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </Field>
      <ExpiryField
        value={expiryField.value}
        termStartDay={getToday()}
        error={errors.expiresOn?.message}
        onChange={expiryField.onChange}
      />
      <FormStatus error={errors.root?.server?.message} />
      <Button
        label={t('compliance.add.action')}
        loading={isSubmitting}
        disabled={isOffline}
        onPress={() => void submitForm()}
        style={styles.submitButton}
      />
    </>
  );
}

export function AddDocumentSheet(props: AddDocumentSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t('compliance.add.title')}>
      <AddDocumentForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginTop: spacing.sm },
});
