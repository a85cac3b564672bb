import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { i18n } from '@/i18n';

/** An ISO 8601 timestamp, epoch milliseconds or a date. */
export type Instant = string | number | Date;

/** A calendar day as YYYY-MM-DD, without a time zone. */
export type Day = string;

/** Inclusive at both ends. */
export interface DayRange {
  firstDay: Day;
  lastDay: Day;
}

type DayPattern =
  | 'date'
  | 'fullDate'
  | 'dayMonth'
  | 'dayOfMonth'
  | 'weekday'
  | 'weekdayDayMonth'
  | 'month'
  | 'monthYear'
  | 'year';

export const ISO_DAY_PATTERN = 'yyyy-MM-dd';

export function formatLocalDay(date: Date): Day {
  return format(date, ISO_DAY_PATTERN);
}

export function shiftDay(day: Day, dayCount: number): Day {
  return formatLocalDay(addDays(parseISO(day), dayCount));
}

export function shiftMonth(day: Day, monthCount: number): Day {
  return formatLocalDay(addMonths(parseISO(day), monthCount));
}

export function getMonthStart(day: Day): Day {
  return formatLocalDay(startOfMonth(parseISO(day)));
}

/** The first day of each month in the year of `day`. */
export function listMonthStarts(day: Day): Day[] {
  const date = parseISO(day);
  return eachMonthOfInterval({ start: startOfYear(date), end: endOfYear(date) }).map(
    formatLocalDay,
  );
}

/** Negative when `day` is before `baseDay`. */
export function getDayDifference(day: Day, baseDay: Day): number {
  return differenceInCalendarDays(parseISO(day), parseISO(baseDay));
}

export function countDays({ firstDay, lastDay }: DayRange): number {
  return getDayDifference(lastDay, firstDay) + 1;
}

/** The `dayCount` days that end with `lastDay`. */
export function getTrailingDayRange(lastDay: Day, dayCount: number): DayRange {
  return { firstDay: shiftDay(lastDay, 1 - dayCount), lastDay };
}

/** "20 Jan 2027" with the default pattern. */
export function formatDay(day: Day, pattern: DayPattern = 'date'): string {
  return format(parseISO(day), i18n.t(`format.pattern.${pattern}`));
}

function isSameYear(firstDay: Day, secondDay: Day): boolean {
  return parseISO(firstDay).getFullYear() === parseISO(secondDay).getFullYear();
}

/** "Today", "Yesterday", "Fri 8 Jan", or "29 Dec 2026" in another year. */
export function formatDayLabel(day: Day, today: Day): string {
  if (day === today) return i18n.t('format.today');
  if (day === shiftDay(today, -1)) return i18n.t('format.yesterday');
  return formatDay(day, isSameYear(day, today) ? 'weekdayDayMonth' : 'date');
}

/** "8 Jan", "2 – 8 Jan", "28 Jan – 3 Feb" or "28 Dec 2026 – 3 Jan 2027". */
export function formatDayRange({ firstDay, lastDay }: DayRange, today: Day): string {
  if (!isSameYear(firstDay, lastDay)) {
    return i18n.t('format.range', { start: formatDay(firstDay), end: formatDay(lastDay) });
  }
  const end = formatDay(lastDay, isSameYear(lastDay, today) ? 'dayMonth' : 'date');
  if (firstDay === lastDay) return end;
  const isSameMonth = parseISO(firstDay).getMonth() === parseISO(lastDay).getMonth();
  return i18n.t('format.range', {
    start: formatDay(firstDay, isSameMonth ? 'dayOfMonth' : 'dayMonth'),
    end,
  });
}
