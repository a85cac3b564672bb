import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormPlaceholder } from '@/components/assets/form-placeholder';
import { useAssetForm } from '@/components/assets/use-asset-form';
import { FormScreen, FormTextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import {
  useCreateVehicle,
  useSetVehiclePhoto,
  useUpdateVehicle,
  useVehicle,
} from '@/hooks/use-vehicles';
import type { PickedPhoto } from '@/services/photo-picker';
import type { VehicleRead } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { hasErrorCode } from '@/utils/api-error';
import { getSpecificErrorMessage } from '@/utils/error-message';

import { PhotoField } from './photo-field';

const MAX_PLATE_LENGTH = 20;

function createVehicleSchema(t: TFunction) {
  return z.object({
    name: z.string().trim().min(1, t('vehicles.form.nameRequired')),
    plate: z.string().trim().min(1, t('vehicles.form.plateRequired')),
    /** A string is the URL of the stored photo. */
    photo: z.custom<PickedPhoto | string | null>(),
  });
}

type VehicleValues = z.infer<ReturnType<typeof createVehicleSchema>>;

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>) {
  const { t } = useTranslation();
  const vehicleId = route.params?.vehicleId;
  const query = useVehicle(vehicleId);
  if (vehicleId && !query.data) return <FormPlaceholder title={t('vehicles.edit')} query={query} />;
  return <VehicleForm vehicle={query.data} />;
}

function VehicleForm({ vehicle }: { vehicle: VehicleRead | undefined }) {
  const { t } = useTranslation();
  const createMutation = useCreateVehicle();
  const updateMutation = useUpdateVehicle();
  const photoMutation = useSetVehiclePhoto();
  // A retry after a failed upload must update the new vehicle, not create a second one.
  const [savedId, setSavedId] = useState(vehicle?.id);
  const form = useForm<VehicleValues>({
    resolver: zodResolver(createVehicleSchema(t)),
    defaultValues: {
      name: vehicle?.name ?? '',
      plate: vehicle?.plate ?? '',
      photo: vehicle?.photoUrl ?? null,
    },
  });

  function setPhotoError(error: unknown) {
    const isTooLarge = hasErrorCode(error, 'body_too_large');
    const reason = isTooLarge ? t('vehicles.form.photoTooLarge') : getSpecificErrorMessage(error);
    form.setError('root.server', { message: t('vehicles.form.photoNotSaved', { reason }) });
  }

  async function saveAsset({ photo, ...fields }: VehicleValues) {
    const { id, name } = savedId
      ? await updateMutation.mutateAsync({ id: savedId, ...fields })
      : await createMutation.mutateAsync(fields);
    setSavedId(id);

    if (typeof photo !== 'string' && photo !== form.formState.defaultValues?.photo) {
      try {
        await photoMutation.mutateAsync({ id, photo });
      } catch (error) {
        setPhotoError(error);
        return null;
      }
    }
    return { name, profileAction: StackActions.replace('VehicleProfile', { vehicleId: id }) };
  }

  const { screenProps, discardSheet } = useAssetForm({
    kind: 'vehicles',
    isNew: !vehicle,
    form,
    saveAsset,
  });

  return (
    <FormScreen {...screenProps}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('vehicles.form.name')}
        placeholder={t('vehicles.form.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('plate')}
      />
      <FormTextField
        control={form.control}
        name="plate"
        label={t('vehicles.form.plate')}
        placeholder={t('vehicles.form.platePlaceholder')}
        maxLength={MAX_PLATE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="photo"
        render={({ field }) => <PhotoField value={field.value} onChange={field.onChange} />}
      />
      {discardSheet}
    </FormScreen>
  );
}
