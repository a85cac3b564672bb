import memoize from 'lodash/memoize';

import { i18n } from '@/i18n';

/** A formatted number and its unit, kept apart so that a `Figure` can size them differently. */
export interface Measurement {
  value: string;
  unit: string;
}

const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DECIMAL_PATTERN = /^-?(\d+\.?|\d*\.\d+)$/;

const getNumberFormat = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat('en', { maximumFractionDigits }),
);

/** "1,284", or "7.4" with `maxFractionDigits` 1. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  return getNumberFormat(maxFractionDigits).format(value);
}

export function formatMeasurement({ value, unit }: Measurement): string {
  return i18n.t('format.measurement', { value, unit });
}

/**
 * Parses a typed number, or returns null. A comma is a decimal separator ("12,5") unless it groups
 * thousands as `formatNumber` does ("1,500").
 */
export function parseDecimal(text: string): number | null {
  const compactText = text.replace(/\s/g, '');
  const commaReplacement = GROUPED_NUMBER_PATTERN.test(compactText) ? '' : '.';
  const normalizedText = compactText.replace(/,/g, commaReplacement);
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
