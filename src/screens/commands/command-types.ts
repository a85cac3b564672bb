import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { CommandType, DeviceSummary, Permission } from '@/types/api';

/** For wording only. The server decides whether a lock is safe. */
export const LOCK_SPEED_LIMIT_KMH = 10;

interface CommandDefinition {
  type: CommandType;
  icon: IconName;
  tone: Tone;
  permission: Permission;
}

const COMMAND_DEFINITIONS: CommandDefinition[] = [
  { type: 'engine_lock', icon: 'lock-closed-outline', tone: 'red', permission: 'control_engine' },
  { type: 'engine_unlock', icon: 'lock-open-outline', tone: 'green', permission: 'control_engine' },
  { type: 'status_request', icon: 'radio-outline', tone: 'blue', permission: 'request_status' },
];

export function getAvailableCommands(
  device: DeviceSummary | null,
  permissions: Permission[],
): CommandDefinition[] {
  // The OsmAnd protocol cannot deliver a command.
  if (!device || device.protocol === 'osmand') return [];
  return COMMAND_DEFINITIONS.filter(
    ({ type, permission }) =>
      device.supportedCommands.includes(type) && permissions.includes(permission),
  );
}
