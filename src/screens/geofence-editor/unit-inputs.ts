import clamp from 'lodash/clamp';
import round from 'lodash/round';

import { i18n } from '@/i18n';
import type { DistanceUnit, GeofenceRead } from '@/types/api';
import { formatNumber, parseDecimal } from '@/utils/numbers';
import { KM_PER_UNIT, METERS_PER_SHORT_UNIT } from '@/utils/units';

const RADIUS_RANGE_M = { min: 50, max: 50_000 };
const SPEED_LIMIT_RANGE_KMH = { min: 5, max: 200 };

interface UnitInputOptions {
  unitLabel: string;
  metricPerUnit: number;
  metricRange: { min: number; max: number };
  fractionDigitCount: number;
  savedMetricValue: number | null | undefined;
}

/** Converts between a metric value and the text of a field in the user's unit. */
function createUnitInput(options: UnitInputOptions) {
  const { unitLabel, metricPerUnit, metricRange, fractionDigitCount, savedMetricValue } = options;
  const clampToRange = (metricValue: number) =>
    clamp(metricValue, metricRange.min, metricRange.max);
  const convertFromMetric = (metricValue: number) =>
    round(metricValue / metricPerUnit, fractionDigitCount);
  const min = convertFromMetric(metricRange.min);
  const max = convertFromMetric(metricRange.max);

  function formatValue(metricValue: number): string {
    return String(convertFromMetric(clampToRange(metricValue)));
  }

  const initialText = savedMetricValue ? formatValue(savedMetricValue) : '';

  /** Returns the metric value, or null if `text` is not a number within the range. */
  function parseText(text: string): number | null {
    // The text is rounded, so converting it back would change a value that the user did not edit.
    if (savedMetricValue && text === initialText) return savedMetricValue;
    const value = parseDecimal(text);
    if (value === null || value < min || value > max) return null;
    return clampToRange(value * metricPerUnit);
  }

  const errorMessage = i18n.t('geofenceEditor.errors.outOfRange', {
    min: formatNumber(min, fractionDigitCount),
    max: formatNumber(max, fractionDigitCount),
    unit: unitLabel,
  });

  return { unitLabel, initialText, errorMessage, formatValue, parseText };
}

export type UnitInputs = ReturnType<typeof createUnitInputs>;

export function createUnitInputs(
  distanceUnit: DistanceUnit,
  savedGeofence?: Pick<GeofenceRead, 'radiusM' | 'speedLimitKmh'>,
) {
  return {
    radius: createUnitInput({
      unitLabel: i18n.t(`format.shortUnit.${distanceUnit}`),
      metricPerUnit: METERS_PER_SHORT_UNIT[distanceUnit],
      metricRange: RADIUS_RANGE_M,
      fractionDigitCount: 0,
      savedMetricValue: savedGeofence?.radiusM,
    }),
    speedLimit: createUnitInput({
      unitLabel: i18n.t(`format.speedUnit.${distanceUnit}`),
      metricPerUnit: KM_PER_UNIT[distanceUnit],
      metricRange: SPEED_LIMIT_RANGE_KMH,
      fractionDigitCount: 1,
      savedMetricValue: savedGeofence?.speedLimitKmh,
    }),
  };
}
