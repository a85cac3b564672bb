import { secondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHART_HEIGHT } from '@/components/charts/chart-layout';
import { PeriodChart } from '@/components/charts/period-chart';
import { Card, Dot, FigureRow, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { i18n } from '@/i18n';
import type { ReportColumn, ReportPeriod, ReportRead, ReportType } from '@/types/api';
import { getDurationFigure } from '@/utils/duration';
import type { Formatters } from '@/utils/formatters';
import { formatMeasurement, formatNumber, type Measurement } from '@/utils/numbers';

interface Segment {
  column: ReportColumn;
  tone: Tone;
  /** In the unit of the value axis. */
  value: number;
  figure: Measurement;
}

function buildSegments(type: ReportType, period: ReportPeriod, formatters: Formatters): Segment[] {
  if (type === 'activity') {
    const value = formatters.convertFromKm(period.distanceKm);
    const figure = formatters.getDistanceFigure(period.distanceKm);
    return [{ column: 'distance', tone: 'green', value, figure }];
  }
  const measureDuration = (durationS: number) => ({
    value: durationS / secondsInHour,
    figure: getDurationFigure(durationS),
  });
  return [
    { column: 'driving', tone: 'green', ...measureDuration(period.drivingS) },
    { column: 'idle', tone: 'amber', ...measureDuration(period.idleS) },
  ];
}

function buildFigures({ type, totals }: ReportRead, formatters: Formatters) {
  const distance = {
    label: i18n.t('reports.columns.distance'),
    ...formatters.getDistanceFigure(totals.distanceKm),
  };
  if (type === 'activity') {
    return [
      { label: i18n.t('reports.columns.trips'), value: formatNumber(totals.tripCount) },
      { label: i18n.t('reports.columns.alerts'), value: formatNumber(totals.alertCount) },
      distance,
    ];
  }
  return [
    {
      label: i18n.t('reports.columns.utilisation'),
      value: formatNumber(totals.utilisationPercent, 1),
      unit: '%',
    },
    {
      label: i18n.t('reports.engineOn'),
      ...getDurationFigure(totals.drivingS + totals.idleS),
    },
    distance,
  ];
}

export function ReportOverview({ report }: { report: ReportRead }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const unit =
    report.type === 'activity' ? formatters.distanceUnitLabel : t('format.durationUnit.hour');

  const bars = report.chart.map((period) => {
    const segments = buildSegments(report.type, period, formatters);
    const details = segments.map(({ column, figure }) =>
      t('reports.chart.value', {
        name: t(`reports.columns.${column}`),
        value: formatMeasurement(figure),
      }),
    );
    return { firstDay: period.firstDay, lastDay: period.lastDay, segments, details };
  });

  return (
    <Card style={styles.card}>
      <FigureRow figures={buildFigures(report, formatters)} />
      <PeriodChart
        bars={bars}
        interval={report.chartInterval}
        accessibilityLabel={t(`reports.chart.${report.type}`)}
      />
      <View style={styles.legend}>
        {bars[0].segments.map(({ column, tone }) => (
          <View key={column} style={styles.legendItem}>
            <Dot tone={tone} />
            <Text variant="secondary">
              {t(`reports.chart.series.${report.chartInterval}`, {
                name: t(`reports.columns.${column}`),
                unit,
              })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function ReportSkeleton() {
  return (
    <>
      <Card style={styles.card}>
        <Skeleton height={44} />
        <Skeleton height={CHART_HEIGHT + spacing.xl} />
      </Card>
      <SkeletonGroup count={4} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    marginTop: -spacing.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
