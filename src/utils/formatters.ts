import type { DistanceUnit } from '@/types/api';

import { formatDay } from './days';
import { formatAge, formatDuration, formatRelativeTime, getDurationFigure } from './duration';
import { formatCompassPoint, formatLocation } from './location';
import { formatNumber } from './numbers';
import { createTimeFormatters } from './time';
import { createUnitFormatters } from './units';

export function createFormatters(distanceUnit: DistanceUnit, timeZone: string) {
  return {
    ...createUnitFormatters(distanceUnit),
    ...createTimeFormatters(timeZone),
    formatAge,
    formatCompassPoint,
    formatDay,
    formatDuration,
    formatLocation,
    formatNumber,
    formatRelativeTime,
    getDurationFigure,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
