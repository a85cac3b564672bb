import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { i18n } from '@/i18n';

import type { Instant } from './days';
import { formatMeasurement, formatNumber, type Measurement } from './numbers';

const DURATION_UNITS = [
  { name: 'day', lengthS: secondsInDay },
  { name: 'hour', lengthS: secondsInHour },
  { name: 'minute', lengthS: secondsInMinute },
] as const;
const SECOND_UNIT = { name: 'second', lengthS: 1 } as const;
const MIN_INTEGER_HOURS = 100;

function getLargestUnit(durationS: number) {
  return DURATION_UNITS.find((unit) => durationS >= unit.lengthS) ?? SECOND_UNIT;
}

function getLargestUnitFigure(durationS: number): Measurement {
  const { name, lengthS } = getLargestUnit(durationS);
  const count = Math.max(0, Math.floor(durationS / lengthS));
  return { value: formatNumber(count), unit: i18n.t(`format.durationUnit.${name}`) };
}

function formatLargestUnit(durationS: number): string {
  return formatMeasurement(getLargestUnitFigure(durationS));
}

/** "45 s", "21 min", "1 h 24 min" or "2 d 3 h". */
export function formatDuration(durationS: number): string {
  const unit = getLargestUnit(durationS);
  const nextUnit = DURATION_UNITS.find(({ lengthS }) => lengthS < unit.lengthS);
  const remainderS = durationS % unit.lengthS;
  if (nextUnit && remainderS >= nextUnit.lengthS) {
    return `${formatLargestUnit(durationS)} ${formatLargestUnit(remainderS)}`;
  }
  return formatLargestUnit(durationS);
}

/** "3:05". */
export function formatHoursAndMinutes(durationS: number): string {
  const minutes = Math.floor((durationS % secondsInHour) / secondsInMinute);
  return `${Math.floor(durationS / secondsInHour)}:${String(minutes).padStart(2, '0')}`;
}

/** "24 min", "3:12 h" or "847 h". */
export function getDurationFigure(durationS: number): Measurement {
  if (durationS < secondsInHour) {
    return getLargestUnitFigure(durationS);
  }
  const hours = Math.floor(durationS / secondsInHour);
  const value = hours < MIN_INTEGER_HOURS ? formatHoursAndMinutes(durationS) : formatNumber(hours);
  return { value, unit: i18n.t('format.durationUnit.hour') };
}

/** "now" for the first minute, then "2 min", "22 h" or "3 d". */
export function formatAge(instant: Instant, now: Instant): string {
  const ageS = differenceInSeconds(now, instant);
  return ageS < secondsInMinute ? i18n.t('format.now') : formatLargestUnit(ageS);
}

/** "now", "4 s ago", "3 min ago" or "22 h ago". */
export function formatRelativeTime(instant: Instant, now: Instant): string {
  const ageS = differenceInSeconds(now, instant);
  return ageS < 1
    ? i18n.t('format.now')
    : i18n.t('format.ago', { duration: formatLargestUnit(ageS) });
}
