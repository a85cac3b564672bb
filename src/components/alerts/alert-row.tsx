import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, ListRow, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { AlertRead } from '@/types/api';
import { formatAlertLocation, formatAlertTitle } from '@/utils/alert-text';
import { joinDetails } from '@/utils/text';

import { getAlertAppearance } from './alert-presentation';
import { SeverityPill } from './severity-pill';

function AlertStatus({ alert }: { alert: AlertRead }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <View style={styles.status}>
      <Text variant="secondary">{formatTime(alert.ts)}</Text>
      {alert.acknowledgedAt ? (
        <View accessible role="img" aria-label={t('labels.acknowledged')}>
          <Icon name="checkmark-done-outline" size={18} color="iconMuted" />
        </View>
      ) : (
        <SeverityPill severity={alert.severity} />
      )}
    </View>
  );
}

interface AlertRowProps extends Partial<ComponentProps<typeof ListRow>> {
  alert: AlertRead;
}

/** A `CardGroup` or `CardRow` row that opens Alert detail. */
export function AlertRow({ alert, ...rowProps }: AlertRowProps) {
  const formatters = useFormatters();
  const openScreen = useOpenScreen();
  return (
    <ListRow
      title={formatAlertTitle(alert, formatters)}
      subtitle={joinDetails(alert.vehicle.name, formatAlertLocation(alert))}
      left={<IconTile {...getAlertAppearance(alert)} />}
      right={<AlertStatus alert={alert} />}
      onPress={() => openScreen('AlertDetail', { alertId: alert.id })}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: spacing.xs },
});
