import { secondsInMinute } from 'date-fns/constants';

import { i18n } from '@/i18n';
import type { AlertRead } from '@/types/api';

import { formatDuration } from './duration';
import type { Formatters } from './formatters';
import { formatLocation, splitAddress } from './location';

export function formatAlertTitle(
  { kind, geofence, value, limit }: AlertRead,
  formatters: Formatters,
): string {
  if ((kind === 'enter' || kind === 'exit') && geofence) {
    return i18n.t(`alertKinds.${kind}.title`, { geofenceName: geofence.name });
  }
  if (kind === 'speeding' && value !== null && limit !== null) {
    return i18n.t('alertKinds.speeding.title', {
      speed: formatters.formatSpeed(value),
      limit: formatters.getSpeedFigure(limit).value,
    });
  }
  if (kind === 'idle' && value !== null) {
    return i18n.t('alertKinds.idle.title', {
      duration: formatDuration(value * secondsInMinute),
    });
  }
  return i18n.t(`alertKinds.${kind}.name`);
}

/** A speeding alert is located by its zone, which its title does not name. */
export function formatAlertLocation(alert: AlertRead): string {
  const geofenceName = alert.geofence?.name;
  if (alert.kind === 'speeding' && geofenceName) return geofenceName;
  // A row has room for the street only.
  const street = alert.address && splitAddress(alert.address).street;
  return formatLocation({ ...alert, address: street, geofenceName });
}

/** The server stops counting unacknowledged alerts just above this. */
const MAX_EXACT_COUNT = 999;

export function formatAlertCount(count: number, maxExactCount = MAX_EXACT_COUNT): string {
  return count > maxExactCount ? `${maxExactCount}+` : String(count);
}
