import { TAB_ONLY_SCREENS } from '@/constants/tabs';
import type { CurrentUserRead, Permission } from '@/types/api';
import type { ScreenName } from '@/types/navigation';

export interface RouteDefinition {
  name: ScreenName;
  /** The deep link path. Params that it does not name go in the query string. */
  path: string;
  /** Converts the params that are not strings. */
  parse?: Record<string, (value: string) => unknown>;
  /** A user without it cannot open the screen, even from a link. */
  permission?: Permission;
}

export const ROUTES: RouteDefinition[] = [
  { name: 'Dashboard', path: '' },
  { name: 'LiveMap', path: 'map', parse: { focusSearch: (value) => value === 'true' } },
  { name: 'More', path: 'more' },
  { name: 'Trips', path: 'trips', permission: 'view_trips' },
  { name: 'TripPlayback', path: 'trips/:tripId' },
  { name: 'ProtectedTrips', path: 'protected-trips', permission: 'view_protected_trips' },
  { name: 'Alerts', path: 'alerts', permission: 'monitor_alerts' },
  { name: 'AlertDetail', path: 'alerts/:alertId' },
  { name: 'Geofences', path: 'geofences', permission: 'edit_geofences' },
  { name: 'GeofenceEditor', path: 'geofence-editor/:geofenceId?', permission: 'edit_geofences' },
  { name: 'Assets', path: 'inventory' },
  { name: 'VehicleProfile', path: 'vehicles/:vehicleId', permission: 'view_assets' },
  { name: 'VehicleForm', path: 'vehicle-form/:vehicleId?', permission: 'edit_assets' },
  { name: 'DeviceProfile', path: 'devices/:deviceId', permission: 'view_assets' },
  { name: 'DeviceForm', path: 'device-form/:deviceId?', permission: 'edit_assets' },
  { name: 'OperatorProfile', path: 'operators/:operatorId', permission: 'view_assets' },
  { name: 'OperatorForm', path: 'operator-form/:operatorId?', permission: 'edit_assets' },
  { name: 'Commands', path: 'vehicles/:vehicleId/commands', permission: 'request_status' },
  { name: 'Compliance', path: 'compliance', permission: 'view_compliance' },
  { name: 'Behavior', path: 'behavior', permission: 'view_behavior' },
  { name: 'OperatorBehavior', path: 'behavior/:operatorId', permission: 'view_behavior' },
  { name: 'Reports', path: 'reports', permission: 'view_reports' },
  { name: 'Users', path: 'users', permission: 'view_users' },
  { name: 'Profile', path: 'profile' },
  { name: 'Settings', path: 'settings' },
  { name: 'ChangePassword', path: 'settings/password' },
];

/** The routes that `user` can push onto the root stack. */
export function getStackRoutes(user: CurrentUserRead): RouteDefinition[] {
  return ROUTES.filter(
    ({ name, permission }) =>
      !TAB_ONLY_SCREENS.includes(name) && (!permission || user.permissions.includes(permission)),
  );
}
