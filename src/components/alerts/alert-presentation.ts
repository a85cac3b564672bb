import { secondsInMinute } from 'date-fns/constants';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { i18n } from '@/i18n';
import type { AlertKind, AlertRead, Severity } from '@/types/api';
import type { Formatters } from '@/utils/formatters';
import { formatLocation } from '@/utils/location';

export const SEVERITIES: readonly Severity[] = ['critical', 'warning', 'info'];

export const SEVERITY_APPEARANCE: Record<Severity, { tone: Tone; icon: IconName }> = {
  critical: { tone: 'red', icon: 'alert-circle' },
  warning: { tone: 'amber', icon: 'warning' },
  info: { tone: 'blue', icon: 'information-circle' },
};

export const ALERT_KIND_ICONS: Record<AlertKind, IconName> = {
  enter: 'enter-outline',
  exit: 'exit-outline',
  speeding: 'speedometer-outline',
  harsh_brake: 'pulse-outline',
  harsh_accel: 'trending-up-outline',
  idle: 'hourglass-outline',
  device_offline: 'cloud-offline-outline',
  sos: 'help-buoy-outline',
  power_cut: 'flash-off-outline',
};

/** Returns the props of the alert's `IconTile`. */
export function getAlertAppearance({ kind, severity, geofence }: AlertRead) {
  const isRestrictedEntry = kind === 'enter' && geofence?.type === 'restricted';
  const icon: IconName = isRestrictedEntry ? 'ban-outline' : ALERT_KIND_ICONS[kind];
  return { icon, tone: SEVERITY_APPEARANCE[severity].tone };
}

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
      duration: formatters.formatDuration(value * secondsInMinute),
    });
  }
  return i18n.t(`alertKinds.${kind}.name`);
}

/** A speeding alert is located by its zone, which its title does not name. */
export function formatAlertLocation(alert: AlertRead): string {
  const geofenceName = alert.geofence?.name;
  if (alert.kind === 'speeding' && geofenceName) return geofenceName;
  return formatLocation({ ...alert, geofenceName });
}
