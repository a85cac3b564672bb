import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAlertAppearance } from '@/components/alerts/alert-presentation';
import { SeverityPill } from '@/components/alerts/severity-pill';
import { Banner, DividedRows, IconTile, KeyValueRow, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { AlertDetail, AlertRead } from '@/types/api';
import { formatLocation } from '@/utils/location';
import { joinDetails } from '@/utils/text';

import { ValueCard } from './value-card';

export const HEADING_HEIGHT = 48;

export function AlertSummary({ alert }: { alert: AlertRead }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <>
      <View style={styles.heading}>
        <IconTile size={HEADING_HEIGHT} {...getAlertAppearance(alert)} />
        <View style={styles.title}>
          <Text role="heading" variant="title">
            {t(`alertKinds.${alert.kind}.name`)}
          </Text>
          <Text variant="secondary">{formatDateTime(alert.ts, { hasSeconds: true })}</Text>
        </View>
        <SeverityPill severity={alert.severity} />
      </View>
      <ValueCard alert={alert} />
    </>
  );
}

export function AlertFacts({ alert }: { alert: AlertRead | AlertDetail }) {
  const { t } = useTranslation();
  const { vehicle, geofence } = alert;

  return (
    <>
      <DividedRows>
        <KeyValueRow
          label={t('alertDetail.vehicle')}
          value={joinDetails(vehicle.name, vehicle.plate)}
        />
        {'operatorName' in alert && (
          <KeyValueRow
            label={t('alertDetail.operator')}
            value={alert.operatorName ?? t('alertDetail.noOperator')}
          />
        )}
        {geofence && <KeyValueRow label={t('alertDetail.geofence')} value={geofence.name} />}
        {alert.lat !== null && (
          <KeyValueRow label={t('alertDetail.address')} value={formatLocation(alert)} />
        )}
      </DividedRows>
      {alert.lat === null && (
        <Banner tone="grey" icon="location-outline" message={t('alertDetail.noPosition')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
