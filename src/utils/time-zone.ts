import { tzOffset } from '@date-fns/tz';
import { utc } from '@date-fns/utc';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import memoize from 'lodash/memoize';

const getOffsetAtUtcMidnight = memoize(
  (timeZone: string, epochDay: number) =>
    tzOffset(timeZone, new Date(epochDay * millisecondsInDay)),
  (timeZone, epochDay) => `${timeZone}:${epochDay}`,
);

function getOffsetMinutes(timeZone: string, date: Date): number {
  const epochDay = Math.floor(date.getTime() / millisecondsInDay);
  const startOffset = getOffsetAtUtcMidnight(timeZone, epochDay);
  const hasTransition = startOffset !== getOffsetAtUtcMidnight(timeZone, epochDay + 1);
  return hasTransition ? tzOffset(timeZone, date) : startOffset;
}

/**
 * Like `format` with `in: tz(timeZone)`, but with cached offsets: on Hermes each offset lookup runs
 * the Intl polyfill, which is too slow for list rows. `pattern` must have no time zone token.
 */
export function formatInTimeZone(
  instant: Date | number | string,
  pattern: string,
  timeZone: string,
): string {
  const date = new Date(instant);
  const wallClockMs = date.getTime() + getOffsetMinutes(timeZone, date) * millisecondsInMinute;
  return format(wallClockMs, pattern, { in: utc });
}
