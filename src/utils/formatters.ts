import type { DistanceUnit } from '@/types/api';

import { createTimeFormatters } from './time';
import { createUnitFormatters } from './units';

/** The formatters that depend on the user. The others are plain functions in this directory. */
export function createFormatters(distanceUnit: DistanceUnit, timeZone: string) {
  return { ...createUnitFormatters(distanceUnit), ...createTimeFormatters(timeZone) };
}

export type Formatters = ReturnType<typeof createFormatters>;
