import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { AlertKind, AlertRead, Severity } from '@/types/api';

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
