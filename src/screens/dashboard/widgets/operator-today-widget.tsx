import { useTranslation } from 'react-i18next';

import { useOpenScreen } from '@/hooks/use-open-screen';
import { formatNumber } from '@/utils/numbers';

import { DayBars } from './day-bars';
import { DistanceTodayCard } from './distance-today-card';
import { MetricCard, MetricRow } from './metric-card';
import type { WidgetProps } from './widget-props';

export function OperatorTodayWidget({ dashboard }: WidgetProps) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const tripCounts = dashboard.days.map((day) => day.tripCount);
  return (
    <MetricRow>
      <DistanceTodayCard days={dashboard.days} />
      <MetricCard
        title={t('dashboard.tripsToday')}
        value={formatNumber(tripCounts.at(-1) ?? 0)}
        onPress={() => openScreen('Trips')}
      >
        <DayBars values={tripCounts} />
      </MetricCard>
    </MetricRow>
  );
}
