import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useVehicle } from '@/hooks/use-vehicles';

/** Warns before a locked vehicle loses the tracker that could unlock it. */
export function EngineLockWarning({ vehicleId }: { vehicleId: string | null | undefined }) {
  const { t } = useTranslation();
  const { data: vehicle } = useVehicle(vehicleId ?? undefined);
  if (!vehicle?.engineLocked || !vehicle.device) return null;
  return (
    <Banner icon="lock-closed" message={t('vehicles.lockedWarning', { name: vehicle.name })} />
  );
}
