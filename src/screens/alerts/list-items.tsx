import { millisecondsInMinute } from 'date-fns/constants';
import groupBy from 'lodash/groupBy';
import { memo } from 'react';

import { AlertRow } from '@/components/alerts/alert-row';
import { CardRow, SectionHeader } from '@/components/ui';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import type { AlertRead } from '@/types/api';
import { formatDayLabel, type Day, type Instant } from '@/utils/days';

export type AlertListItem =
  | { type: 'day'; key: Day }
  | { type: 'alert'; key: string; alert: AlertRead; isFirst: boolean; isLast: boolean };

export function buildListItems(
  alerts: AlertRead[],
  getDay: (instant: Instant) => Day,
): AlertListItem[] {
  const alertsByDay = groupBy(alerts, ({ ts }) => getDay(ts));
  return Object.entries(alertsByDay).flatMap(([day, dayAlerts]): AlertListItem[] => [
    { type: 'day', key: day },
    ...dayAlerts.map((alert, index) => ({
      type: 'alert' as const,
      key: alert.id,
      alert,
      isFirst: index === 0,
      isLast: index === dayAlerts.length - 1,
    })),
  ]);
}

const MemoizedAlertRow = memo(AlertRow);

function DayHeader({ day }: { day: Day }) {
  const today = useFormatters().getDay(useNow(millisecondsInMinute));
  return <SectionHeader isListItem title={formatDayLabel(day, today)} />;
}

export function renderListItem({ item }: { item: AlertListItem }) {
  if (item.type === 'day') return <DayHeader day={item.key} />;
  return (
    <CardRow isFirst={item.isFirst} isLast={item.isLast}>
      <MemoizedAlertRow alert={item.alert} />
    </CardRow>
  );
}
