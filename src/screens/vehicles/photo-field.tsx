import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Field, IconButton } from '@/components/ui';
import { FULL_PHOTO_ASPECT_RATIO, VehiclePhoto } from '@/components/vehicles/vehicle-photo';
import { radii, spacing } from '@/constants/theme';
import { useServices } from '@/context/services';
import type { PickedPhoto } from '@/services/photo-picker';

interface PhotoFieldProps {
  /** A string is the URL of the stored photo. */
  value: PickedPhoto | string | null;
  onChange: (photo: PickedPhoto | null) => void;
}

export function PhotoField({ value, onChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const pickMutation = useMutation({
    mutationFn: () => photoPicker.pickPhoto(),
    onSuccess: (photo) => {
      if (photo) onChange(photo);
    },
  });

  return (
    <Field
      label={t('vehicles.form.photo')}
      error={pickMutation.isError ? t('vehicles.form.photoUnreadable') : undefined}
    >
      {value === null || typeof value === 'string' ? (
        <VehiclePhoto photoUrl={value} size="full" height="auto" style={styles.photo} />
      ) : (
        <Image source={{ uri: value.uri }} contentFit="cover" style={styles.photo} />
      )}
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon="image-outline"
          label={t(value ? 'vehicles.form.changePhoto' : 'vehicles.form.addPhoto')}
          loading={pickMutation.isPending}
          onPress={() => pickMutation.mutate()}
          style={styles.pickButton}
        />
        {value !== null && (
          <IconButton
            variant="dangerTonal"
            icon="trash-outline"
            label={t('vehicles.form.removePhoto')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: FULL_PHOTO_ASPECT_RATIO, borderRadius: radii.card },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  pickButton: { flex: 1 },
});
