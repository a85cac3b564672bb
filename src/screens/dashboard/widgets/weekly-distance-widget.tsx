import sum from 'lodash/sum';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Figure, Text } from '@/components/ui';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { i18n } from '@/i18n';
import { formatDay } from '@/utils/days';
import { formatNumber } from '@/utils/numbers';

import { DAY_BAR_GAP, DayBars } from './day-bars';
import type { WidgetProps } from './widget-props';

/** "950", "3.6k" or "48k": a bar is four characters wide on a small phone. */
function formatBarValue(value: number): string {
  const thousands = Math.round(value) / 1000;
  if (thousands < 1) return formatNumber(value);
  return i18n.t('dashboard.thousands', { value: formatNumber(thousands, thousands < 10 ? 1 : 0) });
}

export function WeeklyDistanceWidget({ dashboard: { days } }: WidgetProps) {
  const { t } = useTranslation();
  const { convertFromKm, getDistanceFigure } = useFormatters();
  const distancesKm = days.map((day) => day.distanceKm);
  const tripCount = sum(days.map((day) => day.tripCount));

  return (
    <Card>
      <Text variant="secondary">{t('dashboard.distanceWeek')}</Text>
      <View style={styles.totals}>
        <Figure size="large" {...getDistanceFigure(sum(distancesKm))} />
        <Text variant="secondary">{t('dashboard.tripCount', { count: tripCount })}</Text>
      </View>
      <DayBars values={distancesKm} height={64} />
      <View style={styles.labels}>
        {days.map(({ day, distanceKm }) => (
          <View key={day} accessible style={styles.label}>
            <Text variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {formatDay(day, 'weekday')}
            </Text>
            <Text variant="pill" numberOfLines={1} adjustsFontSizeToFit>
              {formatBarValue(convertFromKm(distanceKm))}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  labels: { flexDirection: 'row', gap: DAY_BAR_GAP, marginTop: 6 },
  label: { flex: 1, alignItems: 'center' },
});
