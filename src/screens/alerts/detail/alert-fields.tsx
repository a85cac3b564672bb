import { useTranslation } from 'react-i18next';

import { DividedRows, KeyValueRow } from '@/components/ui';
import type { AlertDetail, AlertRead } from '@/types/api';
import { formatLocation } from '@/utils/location';
import { joinDetails } from '@/utils/text';

export function AlertFields({ alert }: { alert: AlertRead & Partial<AlertDetail> }) {
  const { t } = useTranslation();
  const { vehicle, geofence, operatorName, acknowledgedByName } = alert;

  return (
    <DividedRows>
      <KeyValueRow
        label={t('alertDetail.vehicle')}
        value={joinDetails(vehicle.name, vehicle.plate)}
      />
      {operatorName !== undefined && (
        <KeyValueRow
          label={t('alertDetail.operator')}
          value={operatorName ?? t('alertDetail.noOperator')}
        />
      )}
      {geofence && <KeyValueRow label={t('alertDetail.geofence')} value={geofence.name} />}
      {alert.lat !== null && (
        <KeyValueRow label={t('alertDetail.address')} value={formatLocation(alert)} />
      )}
      {acknowledgedByName ? (
        <KeyValueRow label={t('alertDetail.acknowledgedBy')} value={acknowledgedByName} />
      ) : null}
    </DividedRows>
  );
}
