import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, FigureRow, Pill, Skeleton, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { countDays, type DayRange } from '@/utils/days';
import { formatNumber } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { getIdleFigure, getScoreChange, type ScoreSummary } from './score-presentation';
import { RING_SIZES, ScoreRing } from './score-ring';

interface ScoreCardProps {
  summary: ScoreSummary;
  range: DayRange;
  /** Defaults to the rating. */
  title?: string;
  /** Shown before the distance. */
  detail?: string;
  footnote?: string;
}

export function ScoreCard({ summary, range, title, detail, footnote }: ScoreCardProps) {
  const { t } = useTranslation();
  const { formatDistance, getToday } = useFormatters();
  const { rating, distanceKm } = summary;
  const change = getScoreChange(summary);
  const isCurrentWeek = countDays(range) === daysInWeek && range.lastDay === getToday();
  const period = t(`behavior.change.${isCurrentWeek ? 'week' : 'period'}`);

  return (
    <Card style={styles.card}>
      <View style={styles.overview}>
        <ScoreRing summary={summary} size="large" />
        <View style={styles.text}>
          <Text variant="section">
            {title ?? t(rating ? `behavior.rating.${rating}` : 'behavior.noScore')}
          </Text>
          <Text variant="secondary">
            {rating ? joinDetails(detail, formatDistance(distanceKm)) : t('behavior.noTrips')}
          </Text>
          {change && (
            <Pill
              label={t(`behavior.change.${change.direction}`, { count: change.count, period })}
              tone={change.tone}
              icon={change.icon}
              style={styles.change}
            />
          )}
        </View>
      </View>
      <FigureRow
        figures={[
          { label: t('behavior.figures.harsh'), value: formatNumber(summary.harshCount) },
          { label: t('behavior.figures.speeding'), value: formatNumber(summary.speedingCount) },
          { label: t('behavior.figures.idle'), ...getIdleFigure(summary.idleMinutes) },
        ]}
      />
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </Card>
  );
}

export function ScoreCardSkeleton() {
  const { diameter } = RING_SIZES.large;
  return (
    <Card style={styles.card}>
      <View style={styles.overview}>
        <Skeleton width={diameter} height={diameter} radius={radii.round} />
        <View style={styles.skeletonLines}>
          <Skeleton width="55%" />
          <Skeleton width="80%" height={10} />
        </View>
      </View>
      <Skeleton height={44} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  overview: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
  skeletonLines: { flex: 1, gap: spacing.sm },
  change: { marginTop: spacing.xs },
});
