import type { CurrentUserRead, LoginResponse, Permission, Role } from '@/types/api';
import accounts from '@dev/accounts.json';

import { createMockStore } from '../store';

const MANAGER_PERMISSIONS: Permission[] = [
  'acknowledge_alerts',
  'control_engine',
  'edit_assets',
  'edit_compliance',
  'edit_geofences',
  'monitor_alerts',
  'protect_trips',
  'request_status',
  'view_assets',
  'view_behavior',
  'view_compliance',
  'view_geofences',
  'view_positions',
  'view_protected_trips',
  'view_reports',
  'view_trips',
];

const PERMISSIONS_BY_ROLE: Record<Role, Permission[]> = {
  admin: [...MANAGER_PERMISSIONS, 'view_users'],
  manager: MANAGER_PERMISSIONS,
  dispatcher: [
    'acknowledge_alerts',
    'monitor_alerts',
    'request_status',
    'view_assets',
    'view_geofences',
    'view_positions',
    'view_trips',
  ],
  operator: ['monitor_alerts', 'view_behavior', 'view_positions', 'view_trips'],
  custodian: ['acknowledge_alerts', 'monitor_alerts', 'view_assets', 'view_positions'],
  inspector: [
    'view_behavior',
    'view_compliance',
    'view_protected_trips',
    'view_reports',
    'view_trips',
  ],
};

const [demoWorkspace] = accounts.workspaces;

/** The demo workspace's user with `role`. */
export function buildCurrentUser(role: Role): CurrentUserRead {
  const account = demoWorkspace.users.find((user) => user.role === role);
  if (!account) throw new Error(`accounts.json has no user with role ${role}`);
  const { name, timezone } = demoWorkspace;
  return {
    ...account,
    id: `user-${role}`,
    role,
    hasPassword: true,
    permissions: PERMISSIONS_BY_ROLE[role],
    notifySeverities: ['warning', 'critical'],
    emailCriticalAlerts: false,
    operatorId: role === 'operator' ? 'operator-1' : null,
    workspaceId: 'workspace-1',
    workspace: { id: 'workspace-1', name, timezone, distanceUnit: 'km' },
  };
}

const usersByToken = createMockStore(() => new Map<string, CurrentUserRead>());

export function createMockSession(user: CurrentUserRead): LoginResponse {
  const token = `token-${user.id}`;
  usersByToken.value.set(token, user);
  return { token, user };
}

/** The stored user whose token `request` carries. A handler may mutate it. */
export function findRequestUser(request: Request): CurrentUserRead | undefined {
  const authorization = request.headers.get('Authorization') ?? '';
  return usersByToken.value.get(authorization.replace('Bearer ', ''));
}
