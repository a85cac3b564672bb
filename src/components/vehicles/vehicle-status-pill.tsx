import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import { VEHICLE_STATUS_TONES } from '@/constants/vehicle-status';
import type { VehicleStatus } from '@/types/api';

export function VehicleStatusPill({ status }: { status: VehicleStatus }) {
  const { t } = useTranslation();
  return (
    <Pill hasDot tone={VEHICLE_STATUS_TONES[status]} label={t(`labels.vehicleStatus.${status}`)} />
  );
}
