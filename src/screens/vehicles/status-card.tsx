import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow } from '@/components/ui';
import { FULL_PHOTO_ASPECT_RATIO, VehiclePhoto } from '@/components/vehicles/vehicle-photo';
import { VehicleStatusPill } from '@/components/vehicles/vehicle-status-pill';
import { spacing } from '@/constants/theme';
import { useLiveVehicle } from '@/hooks/use-live-vehicle';
import { useNow } from '@/hooks/use-now';
import type { VehicleRead } from '@/types/api';
import { formatFixDetails, formatVehicleLocation } from '@/utils/location';

export function StatusCard({ storedVehicle }: { storedVehicle: VehicleRead }) {
  const { t } = useTranslation();
  const vehicle = useLiveVehicle(storedVehicle);
  return (
    <Card style={styles.card}>
      <VehiclePhoto
        photoUrl={vehicle.photoUrl}
        size="full"
        width="100%"
        height="auto"
        radius={0}
        style={styles.photo}
      />
      {vehicle.archived ? (
        <ListRow
          title={t('assets.archived')}
          subtitle={t('vehicles.profile.archivedHint')}
          style={styles.row}
        />
      ) : (
        <LocationRow vehicle={vehicle} />
      )}
    </Card>
  );
}

function LocationRow({ vehicle }: { vehicle: VehicleRead }) {
  const { t } = useTranslation();
  const now = useNow();
  const { position, device } = vehicle;

  function describePosition() {
    if (position) return formatFixDetails(position, now);
    return t(device ? 'vehicles.profile.noPositionHint' : 'vehicles.profile.noDeviceHint');
  }

  return (
    <ListRow
      title={formatVehicleLocation(vehicle)}
      subtitle={describePosition()}
      subtitleLineCount={2}
      pill={<VehicleStatusPill status={vehicle.status} />}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  photo: { aspectRatio: FULL_PHOTO_ASPECT_RATIO },
  row: { paddingHorizontal: spacing.lg, paddingVertical: 13 },
});
