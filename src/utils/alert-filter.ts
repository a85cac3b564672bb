import type { AlertSelection, Severity } from '@/types/api';

import { getTrailingDayRange, type DayRange } from './days';
import type { Formatters } from './formatters';

export const ALERT_PERIODS = ['today', 'last7Days', 'last30Days', 'allTime'] as const;

const DAY_COUNTS = { today: 1, last7Days: 7, last30Days: 30 };

export interface AlertFilter {
  period: (typeof ALERT_PERIODS)[number] | DayRange;
  /** Empty matches every severity. */
  severities: Severity[];
  vehicleId: string | undefined;
  needsAttention: boolean;
}

export const DEFAULT_ALERT_FILTER: AlertFilter = {
  period: 'last7Days',
  severities: [],
  vehicleId: undefined,
  needsAttention: false,
};

function getPeriodBounds(period: AlertFilter['period'], formatters: Formatters) {
  if (period === 'allTime') return {};
  if (typeof period === 'object') return formatters.getDayBounds(period);
  const { firstDay } = getTrailingDayRange(formatters.getToday(), DAY_COUNTS[period]);
  return { from: formatters.getTimestamp(firstDay) };
}

/** Returns the parameters that listing, counting and acknowledging alerts have in common. */
export function buildAlertParams(
  { period, severities, vehicleId }: AlertFilter,
  formatters: Formatters,
): Omit<AlertSelection, 'raisedUntil'> {
  return { ...getPeriodBounds(period, formatters), severity: severities, vehicleId };
}
