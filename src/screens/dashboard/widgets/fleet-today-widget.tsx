import sum from 'lodash/sum';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SEVERITY_APPEARANCE } from '@/components/alerts/alert-presentation';
import { Pill } from '@/components/ui';
import { SEVERITIES } from '@/constants/severity';
import { spacing } from '@/constants/theme';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { SeverityCounts } from '@/types/api';
import { formatNumber } from '@/utils/numbers';

import { DistanceTodayCard } from './distance-today-card';
import { MetricCard, MetricRow } from './metric-card';
import type { WidgetProps } from './widget-props';

function AlertsTodayCard({ counts }: { counts: SeverityCounts }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <MetricCard
      title={t('dashboard.alertsToday.title')}
      value={formatNumber(sum(Object.values(counts)))}
      onPress={() => openScreen('Alerts')}
    >
      <View style={styles.pills}>
        {SEVERITIES.map((severity) => (
          <Pill
            key={severity}
            {...SEVERITY_APPEARANCE[severity]}
            label={formatNumber(counts[severity])}
            accessibilityLabel={t('dashboard.alertsToday.severityCount', {
              severity: t(`labels.severity.${severity}`),
              alertCount: counts[severity],
            })}
          />
        ))}
      </View>
    </MetricCard>
  );
}

export function FleetTodayWidget({ dashboard }: WidgetProps) {
  return (
    <MetricRow>
      {dashboard.alerts && <AlertsTodayCard counts={dashboard.alerts.todayCounts} />}
      <DistanceTodayCard days={dashboard.days} />
    </MetricRow>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
