import type { FunctionComponent } from 'react';

import { AlertsScreen } from '@/screens/alerts/alerts-screen';
import { AlertDetailScreen } from '@/screens/alerts/detail/alert-detail-screen';
import { AssetsScreen } from '@/screens/assets/assets-screen';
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
import { ProtectedTripsScreen } from '@/screens/protected-trips/protected-trips-screen';
import { TripPlaybackScreen } from '@/screens/trip-playback/trip-playback-screen';
import { TripsScreen } from '@/screens/trips/trips-screen';
import { VehicleFormScreen } from '@/screens/vehicles/vehicle-form-screen';
import { VehicleProfileScreen } from '@/screens/vehicles/vehicle-profile-screen';
import type { ScreenName, ScreenProps } from '@/types/navigation';

type ScreenRegistry = { [Name in ScreenName]?: () => FunctionComponent<ScreenProps<Name>> };

/** Each entry is a `getComponent` function. Paths and permissions are in `routes.ts`. */
export const SCREENS: ScreenRegistry = {
  AlertDetail: () => AlertDetailScreen,
  Alerts: () => AlertsScreen,
  Assets: () => AssetsScreen,
  Commands: () => CommandsScreen,
  Compliance: () => ComplianceScreen,
  Dashboard: () => DashboardScreen,
  DeviceForm: () => DeviceFormScreen,
  DeviceProfile: () => DeviceProfileScreen,
  GeofenceEditor: () => GeofenceEditorScreen,
  Geofences: () => GeofencesScreen,
  LiveMap: () => LiveMapScreen,
  More: () => MoreScreen,
  OperatorForm: () => OperatorFormScreen,
  OperatorProfile: () => OperatorProfileScreen,
  ProtectedTrips: () => ProtectedTripsScreen,
  TripPlayback: () => TripPlaybackScreen,
  Trips: () => TripsScreen,
  VehicleForm: () => VehicleFormScreen,
  VehicleProfile: () => VehicleProfileScreen,
};
