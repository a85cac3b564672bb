import { i18n } from '@/i18n';
import type { ReportOrder } from '@/services/endpoints/reports';
import type { ReportColumn, ReportRow, ReportType } from '@/types/api';
import { formatDay } from '@/utils/days';
import { formatHoursAndMinutes } from '@/utils/duration';
import type { Formatters } from '@/utils/formatters';
import { formatMeasurement, formatNumber } from '@/utils/numbers';

export const COLUMNS_BY_TYPE: Record<ReportType, ReportColumn[]> = {
  utilisation: ['vehicle', 'utilisation', 'days_used', 'trips', 'distance', 'driving', 'idle'],
  activity: [
    'vehicle',
    'day',
    'first_start',
    'last_stop',
    'trips',
    'distance',
    'driving',
    'idle',
    'top_speed',
    'alerts',
  ],
};

export const DEFAULT_ORDERS: Record<ReportType, ReportOrder> = {
  utilisation: { sort: 'utilisation', descending: true },
  activity: { sort: 'day', descending: true },
};

/** A phone has room for four columns. */
const DEFAULT_VISIBLE_COLUMNS: Record<ReportType, ReportColumn[]> = {
  utilisation: ['vehicle', 'trips', 'distance', 'utilisation'],
  activity: ['vehicle', 'day', 'trips', 'distance'],
};

const ONE_DECIMAL_FORMAT = new Intl.NumberFormat('en', { minimumFractionDigits: 1 });

/** The sorted column is always visible: it replaces the last one if necessary. */
export function getVisibleColumns(type: ReportType, { sort }: ReportOrder): ReportColumn[] {
  const columns = DEFAULT_VISIBLE_COLUMNS[type];
  return columns.includes(sort) ? columns : [...columns.slice(0, -1), sort];
}

/** Selecting the sorted column again reverses the order. */
export function getNextOrder(order: ReportOrder, sort: ReportColumn): ReportOrder {
  if (sort === order.sort) return { sort, descending: !order.descending };
  return { sort, descending: sort !== 'vehicle' && sort !== 'first_start' };
}

function formatDecimal(value: number): string {
  return ONE_DECIMAL_FORMAT.format(Math.round(value * 10) / 10);
}

function formatTimeOfDay(timestamp: string | null, { day }: ReportRow, formatters: Formatters) {
  if (!timestamp) return i18n.t('reports.table.noValue');
  // The part of a trip that runs until midnight ends on the following date.
  if (formatters.getDay(timestamp) !== day) return i18n.t('reports.table.endOfDay');
  return formatters.formatTime(timestamp);
}

/** The server's CSV export rounds the same way, so the file matches the screen. */
export function formatCell(
  row: ReportRow,
  column: ReportColumn,
  formatters: Formatters,
): { value: string; unit?: string } {
  switch (column) {
    case 'vehicle':
      return { value: row.vehicleName };
    case 'day':
      return { value: row.day ? formatDay(row.day, 'dayMonth') : '' };
    case 'utilisation':
      return { value: `${formatDecimal(row.utilisationPercent ?? 0)}%` };
    case 'days_used':
      return { value: formatNumber(row.usedDayCount) };
    case 'first_start':
      return { value: formatTimeOfDay(row.firstStartAt, row, formatters) };
    case 'last_stop':
      return { value: formatTimeOfDay(row.lastStopAt, row, formatters) };
    case 'trips':
      return { value: formatNumber(row.tripCount) };
    case 'distance':
      return {
        value: formatDecimal(formatters.convertFromKm(row.distanceKm)),
        unit: formatters.distanceUnitLabel,
      };
    case 'driving':
      return {
        value: formatHoursAndMinutes(row.drivingS),
        unit: i18n.t('format.durationUnit.hour'),
      };
    case 'idle':
      return { value: formatHoursAndMinutes(row.idleS), unit: i18n.t('format.durationUnit.hour') };
    case 'top_speed':
      return formatters.getSpeedFigure(row.maxSpeedKmh);
    case 'alerts':
      return { value: formatNumber(row.alertCount) };
  }
}

export function formatCellWithUnit(
  row: ReportRow,
  column: ReportColumn,
  formatters: Formatters,
): string {
  const { value, unit } = formatCell(row, column, formatters);
  return unit ? formatMeasurement({ value, unit }) : value;
}
