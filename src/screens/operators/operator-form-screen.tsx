import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '@/components/assets/choice-field';
import { FormPlaceholder } from '@/components/assets/form-placeholder';
import { useAssetForm } from '@/components/assets/use-asset-form';
import { FormScreen, FormTextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { OPERATOR_ROLES } from '@/constants/roles';
import { useCreateOperator, useOperator, useUpdateOperator } from '@/hooks/use-operators';
import { useVehicle } from '@/hooks/use-vehicles';
import type { OperatorRead, OperatorRole } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { UserField } from './user-field';

/** The server checks the format of `phone`. */
function createOperatorSchema(t: TFunction) {
  return z.object({
    name: z.string().trim().min(1, t('operators.form.nameRequired')),
    phone: z.string().trim(),
    role: z.enum(OPERATOR_ROLES),
    userId: z.string().nullable(),
  });
}

type OperatorValues = z.infer<ReturnType<typeof createOperatorSchema>>;

export function OperatorFormScreen({ route }: ScreenProps<'OperatorForm'>) {
  const { t } = useTranslation();
  const { operatorId, vehicleId, role = 'operator' } = route.params ?? {};
  const query = useOperator(operatorId);
  if (operatorId && !query.data) {
    return <FormPlaceholder title={t('operators.edit')} query={query} />;
  }
  return <OperatorForm operator={query.data} vehicleId={vehicleId} initialRole={role} />;
}

interface OperatorFormProps {
  operator: OperatorRead | undefined;
  vehicleId: string | undefined;
  initialRole: OperatorRole;
}

function OperatorForm({ operator, vehicleId, initialRole }: OperatorFormProps) {
  const { t } = useTranslation();
  const { data: vehicle } = useVehicle(vehicleId);
  const createMutation = useCreateOperator();
  const updateMutation = useUpdateOperator();
  const form = useForm<OperatorValues>({
    resolver: zodResolver(createOperatorSchema(t)),
    defaultValues: {
      name: operator?.name ?? '',
      phone: operator?.phone ?? '',
      role: operator?.role ?? initialRole,
      userId: operator?.userId ?? null,
    },
  });

  async function saveAsset(values: OperatorValues) {
    const fields = { ...values, phone: values.phone || null };
    const { id, name } = operator
      ? await updateMutation.mutateAsync({ id: operator.id, ...fields })
      : await createMutation.mutateAsync({ vehicleId, ...fields });
    return { name, profileAction: StackActions.replace('OperatorProfile', { operatorId: id }) };
  }

  const { screenProps, discardSheet } = useAssetForm({
    kind: 'operators',
    isNew: !operator,
    form,
    saveAsset,
  });

  return (
    <FormScreen
      {...screenProps}
      subtitle={vehicle && t('operators.form.forVehicle', { name: vehicle.name })}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('operators.form.name')}
        icon="person-outline"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('operators.phone')}
        hint={t('operators.form.phoneHint')}
        icon="call-outline"
        inputMode="tel"
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => (
          <ChoiceField
            label={t('operators.role')}
            options={OPERATOR_ROLES.map((value) => ({ value, label: t(`labels.role.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="userId"
        render={({ field, fieldState }) => (
          <UserField
            operator={operator}
            userId={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {discardSheet}
    </FormScreen>
  );
}
