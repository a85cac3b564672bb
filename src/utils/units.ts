import { i18n } from '@/i18n';
import type { DistanceUnit } from '@/types/api';

import { formatMeasurement, formatNumber, type Measurement } from './numbers';

const METERS_PER_KM = 1000;
export const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };
export const METERS_PER_SHORT_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 0.3048 };
const MAX_SHORT_LENGTH = 999;
const MIN_INTEGER_DISTANCE = 100;

/** The API is metric; these convert to the user's `distanceUnit`. */
export function createUnitFormatters(distanceUnit: DistanceUnit) {
  const distanceUnitLabel = i18n.t(`format.distanceUnit.${distanceUnit}`);
  const speedUnitLabel = i18n.t(`format.speedUnit.${distanceUnit}`);

  /** Converts km or km/h to the user's unit. */
  function convertFromKm(valueKm: number): number {
    return valueKm / KM_PER_UNIT[distanceUnit];
  }

  function getDistanceFigure(distanceKm: number): Measurement {
    const distance = convertFromKm(distanceKm);
    const maxFractionDigits = distance < MIN_INTEGER_DISTANCE ? 1 : 0;
    return { value: formatNumber(distance, maxFractionDigits), unit: distanceUnitLabel };
  }

  function getSpeedFigure(speedKmh: number): Measurement {
    return { value: formatNumber(convertFromKm(speedKmh)), unit: speedUnitLabel };
  }

  function formatDistance(distanceKm: number): string {
    return formatMeasurement(getDistanceFigure(distanceKm));
  }

  function formatSpeed(speedKmh: number): string {
    return formatMeasurement(getSpeedFigure(speedKmh));
  }

  /** Meters or feet up to `MAX_SHORT_LENGTH`, then kilometers or miles. */
  function formatLength(lengthM: number): string {
    const shortLength = Math.round(lengthM / METERS_PER_SHORT_UNIT[distanceUnit]);
    if (shortLength > MAX_SHORT_LENGTH) {
      return formatDistance(lengthM / METERS_PER_KM);
    }
    return formatMeasurement({
      value: String(shortLength),
      unit: i18n.t(`format.shortUnit.${distanceUnit}`),
    });
  }

  return {
    distanceUnit,
    distanceUnitLabel,
    speedUnitLabel,
    convertFromKm,
    getDistanceFigure,
    getSpeedFigure,
    formatDistance,
    formatSpeed,
    formatLength,
  };
}
