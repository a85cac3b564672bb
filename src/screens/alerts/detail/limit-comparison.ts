import { secondsInMinute } from 'date-fns/constants';
import round from 'lodash/round';

import { i18n } from '@/i18n';
import type { AlertRead } from '@/types/api';
import { formatDuration, getDurationFigure } from '@/utils/duration';
import type { Formatters } from '@/utils/formatters';
import { formatNumber, type Measurement } from '@/utils/numbers';

const GRAVITY_FRACTION_DIGITS = 2;

export interface LimitComparison {
  figure: Measurement;
  limitLabel: string;
  excessLabel: string;
  /** The value divided by the limit. */
  ratio: number;
}

interface DisplayScale {
  figure: Measurement;
  /** Rounds to the displayed unit, so that the excess is the difference of the visible numbers. */
  roundValue: (value: number) => number;
  formatValue: (roundedValue: number) => string;
}

function getDisplayScale(
  kind: AlertRead['kind'],
  alertValue: number,
  formatters: Formatters,
): DisplayScale | null {
  switch (kind) {
    case 'speeding':
      return {
        figure: formatters.getSpeedFigure(alertValue),
        roundValue: (speedKmh) => round(formatters.convertFromKm(speedKmh)),
        formatValue: formatNumber,
      };
    case 'harsh_brake':
    case 'harsh_accel':
      return {
        figure: {
          value: formatNumber(alertValue, GRAVITY_FRACTION_DIGITS),
          unit: i18n.t('alertDetail.gravityUnit'),
        },
        roundValue: (acceleration) => round(acceleration, GRAVITY_FRACTION_DIGITS),
        formatValue: (acceleration) => formatNumber(acceleration, GRAVITY_FRACTION_DIGITS),
      };
    case 'idle':
      return {
        figure: getDurationFigure(alertValue * secondsInMinute),
        roundValue: round,
        formatValue: (minuteCount) => formatDuration(minuteCount * secondsInMinute),
      };
    default:
      return null;
  }
}

/** Null for an alert without a measured value. */
export function getLimitComparison(
  { kind, value, limit }: AlertRead,
  formatters: Formatters,
): LimitComparison | null {
  if (value === null || limit === null) return null;
  const scale = getDisplayScale(kind, value, formatters);
  if (!scale) return null;

  const { figure, roundValue, formatValue } = scale;
  const excess = roundValue(value) - roundValue(limit);
  return {
    figure,
    limitLabel: i18n.t('alertDetail.limit', { limit: formatValue(roundValue(limit)) }),
    excessLabel:
      excess > 0
        ? i18n.t('alertDetail.overLimit', { excess: formatValue(excess) })
        : i18n.t('alertDetail.atLimit'),
    ratio: value / limit,
  };
}
