import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_SCORE, RATING_TONES } from '@/components/behavior/score-presentation';
import type { ChartBar } from '@/components/charts/chart-layout';
import { PeriodChart } from '@/components/charts/period-chart';
import { Card, SectionHeader, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { OperatorBehavior, TrendPeriod } from '@/types/api';

export function TrendSection({ behavior }: { behavior: OperatorBehavior }) {
  const { t } = useTranslation();
  if (behavior.score === null || behavior.trend.length === 1) return null;

  function buildBar({ score, rating, firstDay, lastDay }: TrendPeriod): ChartBar {
    // A daily bar is a rolling window, named by its last day.
    const period = { firstDay: behavior.trendInterval === 'day' ? lastDay : firstDay, lastDay };
    if (score === null || rating === null) {
      return { ...period, segments: [], details: [t('behavior.noScore')] };
    }
    return {
      ...period,
      // A score of 0 keeps a visible bar, which sets it apart from a period without trips.
      segments: [{ value: Math.max(score, 1), tone: RATING_TONES[rating] }],
      details: [t('behavior.trend.score', { score })],
    };
  }

  const caption = t(`behavior.trend.${behavior.trendInterval}`, { count: behavior.trend.length });
  return (
    <>
      <SectionHeader title={t('behavior.trend.title')} />
      <Card style={styles.card}>
        <PeriodChart
          key={behavior.periodStart}
          bars={behavior.trend.map(buildBar)}
          interval={behavior.trendInterval}
          minAxisValue={MAX_SCORE}
          accessibilityLabel={caption}
        />
        <Text variant="secondary" align="center">
          {caption}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
