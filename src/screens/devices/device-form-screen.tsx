import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPlaceholder } from '@/components/assets/form-placeholder';
import { useAssetForm } from '@/components/assets/use-asset-form';
import { FormScreen, FormTextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useCreateDevice, useDevice, useUpdateDevice } from '@/hooks/use-devices';
import type { DeviceRead } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { createDeviceSchema, type DeviceValues } from './device-schema';
import { ProtocolFields } from './protocol-fields';
import { VehicleField } from './vehicle-field';

export function DeviceFormScreen({ route }: ScreenProps<'DeviceForm'>) {
  const { t } = useTranslation();
  const { deviceId, vehicleId } = route.params ?? {};
  const query = useDevice(deviceId);
  if (deviceId && !query.data) return <FormPlaceholder title={t('devices.edit')} query={query} />;
  return <DeviceForm device={query.data} initialVehicleId={vehicleId} />;
}

interface DeviceFormProps {
  device: DeviceRead | undefined;
  initialVehicleId: string | undefined;
}

function DeviceForm({ device, initialVehicleId }: DeviceFormProps) {
  const { t } = useTranslation();
  const createMutation = useCreateDevice();
  const updateMutation = useUpdateDevice();
  const form = useForm<DeviceValues>({
    resolver: zodResolver(createDeviceSchema(t)),
    defaultValues: {
      imei: device?.imei ?? '',
      model: device?.model ?? '',
      protocol: device?.protocol ?? 'http',
      speedUnit: device?.speedUnit ?? 'knots',
      supportedCommands: device?.supportedCommands ?? ['status_request'],
      vehicleId: initialVehicleId ?? null,
    },
  });

  async function saveAsset({ vehicleId, ...fields }: DeviceValues) {
    const { id, model } = device
      ? await updateMutation.mutateAsync({ id: device.id, ...fields })
      : await createMutation.mutateAsync({ vehicleId, ...fields });
    return { name: model, profileAction: StackActions.replace('DeviceProfile', { deviceId: id }) };
  }

  const { screenProps, discardSheet } = useAssetForm({
    kind: 'devices',
    isNew: !device,
    form,
    saveAsset,
  });

  return (
    <FormScreen {...screenProps}>
      <FormTextField
        control={form.control}
        name="imei"
        label={t('devices.imei')}
        placeholder={t('devices.form.imeiPlaceholder')}
        hint={t('devices.form.imeiHint')}
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="model"
        label={t('devices.form.model')}
        placeholder={t('devices.form.modelPlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ProtocolFields control={form.control} />
      {!device && <VehicleField control={form.control} />}
      {discardSheet}
    </FormScreen>
  );
}
