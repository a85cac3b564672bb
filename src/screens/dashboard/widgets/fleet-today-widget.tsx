import sum from 'lodash/sum';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SEVERITY_APPEARANCE } from '@/components/alerts/alert-presentation';
import { Icon, Pill, Text } from '@/components/ui';
import { SEVERITIES } from '@/constants/severity';
import { spacing } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { Severity, SeverityCounts } from '@/types/api';
import { formatNumber } from '@/utils/numbers';

import { DistanceTodayCard } from './distance-today-card';
import { MetricCard, MetricRow } from './metric-card';
import type { WidgetProps } from './widget-props';

function SeverityCount({ severity, count }: { severity: Severity; count: number }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { icon, tone } = SEVERITY_APPEARANCE[severity];
  const label = formatNumber(count);
  const accessibilityLabel = t('dashboard.alertsToday.severityCount', {
    severity: t(`labels.severity.${severity}`),
    alertCount: count,
  });

  // Three pills do not fit on one line of a narrow card.
  return isNarrow ? (
    <View style={styles.narrowCount}>
      <Icon name={icon} tone={tone} size={13} />
      <Text variant="pill" tone={tone} accessibilityLabel={accessibilityLabel}>
        {label}
      </Text>
    </View>
  ) : (
    <Pill icon={icon} tone={tone} label={label} accessibilityLabel={accessibilityLabel} />
  );
}

function AlertsTodayCard({ counts }: { counts: SeverityCounts }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <MetricCard
      title={t('dashboard.alertsToday.title')}
      value={formatNumber(sum(Object.values(counts)))}
      onPress={() => openScreen('Alerts')}
    >
      <View style={styles.counts}>
        {SEVERITIES.map((severity) => (
          <SeverityCount key={severity} severity={severity} count={counts[severity]} />
        ))}
      </View>
    </MetricCard>
  );
}

export function FleetTodayWidget({ dashboard }: WidgetProps) {
  if (!dashboard.fleet?.vehicles.length) return null;
  return (
    <MetricRow>
      {dashboard.alerts && <AlertsTodayCard counts={dashboard.alerts.todayCounts} />}
      <DistanceTodayCard days={dashboard.days} />
    </MetricRow>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  narrowCount: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
