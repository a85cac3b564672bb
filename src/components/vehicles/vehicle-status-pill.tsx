import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import { VEHICLE_STATUS_TONES } from '@/constants/vehicle-status';
import type { VehicleStatus } from '@/types/api';

/** `status` is null for a role that may not view positions. */
export function VehicleStatusPill({ status }: { status: VehicleStatus | null }) {
  const { t } = useTranslation();
  if (!status) return null;
  return (
    <Pill hasDot tone={VEHICLE_STATUS_TONES[status]} label={t(`labels.vehicleStatus.${status}`)} />
  );
}
