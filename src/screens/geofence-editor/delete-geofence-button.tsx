import { useTranslation } from 'react-i18next';

import { DeleteButton, showToast } from '@/components/ui';
import { useDeleteGeofence } from '@/hooks/use-geofences';
import type { GeofenceRead } from '@/types/api';

interface DeleteGeofenceButtonProps {
  geofence: GeofenceRead;
  onDeleted: () => void;
}

export function DeleteGeofenceButton({
  geofence: { id, name },
  onDeleted,
}: DeleteGeofenceButtonProps) {
  const { t } = useTranslation();
  const mutation = useDeleteGeofence();

  async function deleteGeofence() {
    await mutation.mutateAsync(id, { onSuccess: onDeleted });
    showToast(t('geofenceEditor.delete.done', { name }));
  }

  return (
    <DeleteButton
      label={t('geofenceEditor.delete.action')}
      title={t('geofenceEditor.delete.title', { name })}
      message={t('geofenceEditor.delete.message')}
      onDelete={deleteGeofence}
    />
  );
}
