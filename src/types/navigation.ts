import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { OperatorRole } from './api';

/**
 * The route params of every signed-in screen. They also appear in deep links, so they hold ids and
 * short values, never records, and each needs a schema in `navigation/link-params.ts`. A form
 * without an id creates a record.
 */
export type ScreenParams = {
  Dashboard: undefined;
  LiveMap: { vehicleId?: string; focusSearch?: boolean } | undefined;
  More: undefined;
  /** `date` is `yyyy-MM-dd` in the workspace time zone. */
  Trips: { vehicleId?: string; date?: string } | undefined;
  /** `at` is the ISO 8601 time that playback opens at. */
  TripPlayback: { tripId: string; at?: string };
  ProtectedTrips: undefined;
  Alerts: { vehicleId?: string } | undefined;
  AlertDetail: { alertId: string };
  Geofences: undefined;
  GeofenceEditor: { geofenceId?: string } | undefined;
  Assets: undefined;
  VehicleProfile: { vehicleId: string };
  VehicleForm: { vehicleId?: string } | undefined;
  DeviceProfile: { deviceId: string };
  /** `vehicleId` preselects the vehicle of a new device. */
  DeviceForm: { deviceId?: string; vehicleId?: string } | undefined;
  OperatorProfile: { operatorId: string };
  /** A new operator is assigned to `vehicleId`. */
  OperatorForm: { operatorId?: string; vehicleId?: string; role?: OperatorRole } | undefined;
  Commands: { vehicleId: string };
  Compliance: undefined;
  Behavior: undefined;
  /** The days are `yyyy-MM-dd`, both inclusive. */
  OperatorBehavior: { operatorId: string; firstDay?: string; lastDay?: string };
  Reports: undefined;
  Users: undefined;
  Profile: undefined;
  Settings: undefined;
  ChangePassword: undefined;
};

export type ScreenName = keyof ScreenParams;

/** Screens that are a tab for at least one role. */
export type TabName =
  | 'Dashboard'
  | 'Alerts'
  | 'LiveMap'
  | 'Assets'
  | 'More'
  | 'Trips'
  | 'Profile'
  | 'Compliance'
  | 'Behavior';

export type TabParams = Pick<ScreenParams, TabName>;

export type RootStackParams = ScreenParams & {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<RootStackParams, Name>;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
