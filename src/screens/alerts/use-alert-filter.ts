import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SEVERITIES } from '@/constants/severity';
import { useFormatters } from '@/hooks/use-formatters';
import { useVehicle } from '@/hooks/use-vehicles';
import type { RootStackParams } from '@/types/navigation';
import { DEFAULT_ALERT_FILTER, type AlertFilter } from '@/utils/alert-filter';

/** The vehicle is stored in the route, so that another screen can preset it on the mounted tab. */
export function useAlertFilter(vehicleId: string | undefined) {
  const navigation = useNavigation<NavigationProp<RootStackParams, 'Alerts'>>();
  const [localFilter, setLocalFilter] = useState(DEFAULT_ALERT_FILTER);
  const filter: AlertFilter = { ...localFilter, vehicleId };

  function updateFilter(changes: Partial<AlertFilter>) {
    const nextFilter = { ...filter, ...changes };
    setLocalFilter(nextFilter);
    navigation.setParams({ vehicleId: nextFilter.vehicleId });
  }

  return { filter, updateFilter };
}

/** `severity` and `vehicle` are empty while that filter is not set. */
export function useFilterLabels({ period, severities, vehicleId }: AlertFilter) {
  const { t } = useTranslation();
  const { formatDayRange } = useFormatters();
  const vehicleName = useVehicle(vehicleId).data?.name ?? t('alerts.filters.oneVehicle');
  return {
    period: typeof period === 'string' ? t(`alerts.periods.${period}`) : formatDayRange(period),
    severity: SEVERITIES.filter((severity) => severities.includes(severity))
      .map((severity) => t(`labels.severity.${severity}`))
      .join(', '),
    vehicle: vehicleId ? vehicleName : '',
  };
}
