import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, FigureRow, QueryState, Skeleton } from '@/components/ui';
import { useFormatters } from '@/hooks/use-formatters';
import type { TripTotals } from '@/types/api';

interface DaySummaryCardProps {
  query: UseQueryResult<TripTotals>;
  /** Shown below the totals. */
  children: ReactNode;
}

export function DaySummaryCard({ query, children }: DaySummaryCardProps) {
  const { t } = useTranslation();
  const { formatNumber, getDistanceFigure, getDurationFigure } = useFormatters();

  return (
    <Card style={styles.card}>
      <QueryState compact hasBanner={false} query={query} skeleton={<Skeleton height={44} />}>
        {({ tripCount: count, distanceKm, drivingS, idleS }) => (
          <FigureRow
            figures={[
              { value: formatNumber(count), label: t('trips.totals.trips', { count }) },
              { ...getDistanceFigure(distanceKm), label: t('trips.figures.distance') },
              { ...getDurationFigure(drivingS), label: t('trips.totals.driving') },
              { ...getDurationFigure(idleS), label: t('trips.totals.idle') },
            ]}
          />
        )}
      </QueryState>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingVertical: 14 },
});
