import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { DayDistance } from '@/types/api';

import { DayBars } from './day-bars';
import { MetricCard } from './metric-card';

export function DistanceTodayCard({ days }: { days: DayDistance[] }) {
  const { t } = useTranslation();
  const { getDistanceFigure } = useFormatters();
  const openScreen = useOpenScreen();
  const distancesKm = days.map((day) => day.distanceKm);
  return (
    <MetricCard
      title={t('dashboard.distanceToday')}
      {...getDistanceFigure(distancesKm.at(-1) ?? 0)}
      onPress={() => openScreen('Trips')}
    >
      <DayBars values={distancesKm} />
    </MetricCard>
  );
}
