import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '@/i18n';

import {
  formatDayLabel,
  formatDayRange,
  ISO_DAY_PATTERN,
  shiftDay,
  type Day,
  type DayRange,
  type Instant,
} from './days';
import { formatInTimeZone } from './time-zone';

/** Formats instants and resolves days in `timeZone`, whatever the phone's own zone is. */
export function createTimeFormatters(timeZone: string) {
  const zoneOptions = { in: tz(timeZone) };

  function getDay(instant: Instant): Day {
    return formatInTimeZone(instant, ISO_DAY_PATTERN, timeZone);
  }

  function getToday(): Day {
    return getDay(Date.now());
  }

  /** The UTC timestamp of the wall-clock `time` (HH:mm) on `day`. */
  function getTimestamp(day: Day, time = '00:00'): string {
    return new Date(parseISO(`${day}T${time}`, zoneOptions).getTime()).toISOString();
  }

  /** The half-open UTC interval that covers the days, as the API takes it. */
  function getDayBounds({ firstDay, lastDay }: DayRange): { from: string; to: string } {
    return { from: getTimestamp(firstDay), to: getTimestamp(shiftDay(lastDay, 1)) };
  }

  function formatTime(instant: Instant, { hasSeconds = false } = {}): string {
    const pattern = i18n.t(hasSeconds ? 'format.pattern.timeWithSeconds' : 'format.pattern.time');
    return formatInTimeZone(instant, pattern, timeZone);
  }

  /** "Today, 14:13" or "Fri 8 Jan, 14:13". */
  function formatDateTime(instant: Instant, options?: { hasSeconds: boolean }): string {
    const day = formatDayLabel(getDay(instant), getToday());
    return i18n.t('format.dayAndTime', { day, time: formatTime(instant, options) });
  }

  /** The time alone if `instant` is today, otherwise with its day. */
  function formatRecentTime(instant: Instant): string {
    return getDay(instant) === getToday() ? formatTime(instant) : formatDateTime(instant);
  }

  function formatTimeRange(start: Instant, end: Instant): string {
    return i18n.t('format.range', { start: formatTime(start), end: formatTime(end) });
  }

  return {
    getDay,
    getToday,
    getTimestamp,
    getDayBounds,
    formatTime,
    formatDateTime,
    formatRecentTime,
    formatTimeRange,
    formatDayLabel: (day: Day) => formatDayLabel(day, getToday()),
    formatDayRange: (range: DayRange) => formatDayRange(range, getToday()),
  };
}
