import type { FunctionComponent } from 'react';

import { AlertsScreen } from '@/screens/alerts/alerts-screen';
import { AlertDetailScreen } from '@/screens/alerts/detail/alert-detail-screen';
import { AssetsScreen } from '@/screens/assets/assets-screen';
import { BehaviorScreen } from '@/screens/behavior/behavior-screen';
import { OperatorBehaviorScreen } from '@/screens/behavior/operator-behavior-screen';
import { CommandsScreen } from '@/screens/commands/commands-screen';
import { ComplianceScreen } from '@/screens/compliance/compliance-screen';
import { DashboardScreen } from '@/screens/dashboard/dashboard-screen';
import { DeviceFormScreen } from '@/screens/devices/device-form-screen';
import { DeviceProfileScreen } from '@/screens/devices/device-profile-screen';
import { GeofenceEditorScreen } from '@/screens/geofence-editor/geofence-editor-screen';
import { GeofencesScreen } from '@/screens/geofences/geofences-screen';
import { LiveMapScreen } from '@/screens/live-map/live-map-screen';
import { MoreScreen } from '@/screens/more/more-screen';
import { OperatorFormScreen } from '@/screens/operators/operator-form-screen';
import { OperatorProfileScreen } from '@/screens/operators/operator-profile-screen';
import { ProfileScreen } from '@/screens/profile/profile-screen';
import { ProtectedTripsScreen } from '@/screens/protected-trips/protected-trips-screen';
import { ReportsScreen } from '@/screens/reports/reports-screen';
import { ChangePasswordScreen } from '@/screens/settings/change-password-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { TripPlaybackScreen } from '@/screens/trip-playback/trip-playback-screen';
import { TripsScreen } from '@/screens/trips/trips-screen';
import { UsersScreen } from '@/screens/users/users-screen';
import { VehicleFormScreen } from '@/screens/vehicles/vehicle-form-screen';
import { VehicleProfileScreen } from '@/screens/vehicles/vehicle-profile-screen';
import type { ScreenName, ScreenProps } from '@/types/navigation';

type ScreenRegistry = { [Name in ScreenName]: FunctionComponent<ScreenProps<Name>> };

/** Paths and permissions are in `routes.ts`. */
export const SCREENS: ScreenRegistry = {
  AlertDetail: AlertDetailScreen,
  Alerts: AlertsScreen,
  Assets: AssetsScreen,
  Behavior: BehaviorScreen,
  ChangePassword: ChangePasswordScreen,
  Commands: CommandsScreen,
  Compliance: ComplianceScreen,
  Dashboard: DashboardScreen,
  DeviceForm: DeviceFormScreen,
  DeviceProfile: DeviceProfileScreen,
  GeofenceEditor: GeofenceEditorScreen,
  Geofences: GeofencesScreen,
  LiveMap: LiveMapScreen,
  More: MoreScreen,
  OperatorBehavior: OperatorBehaviorScreen,
  OperatorForm: OperatorFormScreen,
  OperatorProfile: OperatorProfileScreen,
  Profile: ProfileScreen,
  ProtectedTrips: ProtectedTripsScreen,
  Reports: ReportsScreen,
  Settings: SettingsScreen,
  TripPlayback: TripPlaybackScreen,
  Trips: TripsScreen,
  Users: UsersScreen,
  VehicleForm: VehicleFormScreen,
  VehicleProfile: VehicleProfileScreen,
};
