import type { UseQueryResult } from '@tanstack/react-query';
import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, FigureRow, QueryState, Skeleton } from '@/components/ui';
import { useFormatters } from '@/hooks/use-formatters';
import type { TripRead, TripTotals } from '@/types/api';
import { getDurationFigure } from '@/utils/duration';
import { formatNumber } from '@/utils/numbers';

import { DayTimeline } from './day-timeline';
import type { TripSelection } from './use-trip-selection';

interface DaySummaryCardProps {
  query: UseQueryResult<TripTotals>;
  trips: TripRead[];
  selection: TripSelection;
  /** A fleet's trips overlap and its figures are longer, so it has no timeline or idle time. */
  isFleet: boolean;
}

export function DaySummaryCard({ query, trips, selection, isFleet }: DaySummaryCardProps) {
  const { t } = useTranslation();
  const { getDistanceFigure } = useFormatters();
  // A trip from an earlier day is listed, but counts on the day that it started.
  const hasContinuedTrip = trips.some(({ start }) => isBefore(start, selection.dayFilter.from));
  const countKey = hasContinuedTrip ? 'trips.totals.newTrips' : 'trips.totals.trips';

  function renderTotals({ tripCount: count, distanceKm, drivingS, idleS }: TripTotals) {
    const figures = [
      { value: formatNumber(count), label: t(countKey, { count }) },
      { ...getDistanceFigure(distanceKm), label: t('trips.figures.distance') },
      { ...getDurationFigure(drivingS), label: t('trips.totals.driving') },
    ];
    const idleFigure = { ...getDurationFigure(idleS), label: t('trips.totals.idle') };
    return <FigureRow figures={isFleet ? figures : [...figures, idleFigure]} />;
  }

  return (
    <Card style={styles.card}>
      <QueryState compact hasBanner={false} query={query} skeleton={<Skeleton height={44} />}>
        {renderTotals}
      </QueryState>
      {!isFleet && <DayTimeline trips={trips} selection={selection} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingVertical: 14 },
});
