import type { ComponentType } from 'react';

import type { Role } from '@/types/api';

import { ActiveVehiclesWidget } from './widgets/active-vehicles-widget';
import { AssignedVehiclesWidget } from './widgets/assigned-vehicles-widget';
import { DocumentsDueWidget } from './widgets/documents-due-widget';
import { FleetTodayWidget } from './widgets/fleet-today-widget';
import { LatestEventsWidget } from './widgets/latest-events-widget';
import { LowestScoresWidget } from './widgets/lowest-scores-widget';
import { OperatorTodayWidget } from './widgets/operator-today-widget';
import { OwnScoreWidget } from './widgets/own-score-widget';
import { OwnVehicleWidget } from './widgets/own-vehicle-widget';
import { ProtectedTripsWidget } from './widgets/protected-trips-widget';
import { UnacknowledgedAlertsWidget } from './widgets/unacknowledged-alerts-widget';
import { VehiclesWidget } from './widgets/vehicles-widget';
import { WeeklyDistanceWidget } from './widgets/weekly-distance-widget';
import type { WidgetProps } from './widgets/widget-props';

const MANAGER_WIDGETS = [
  ActiveVehiclesWidget,
  FleetTodayWidget,
  VehiclesWidget,
  LatestEventsWidget,
  DocumentsDueWidget,
];

/** In display order. */
export const WIDGETS_BY_ROLE: Record<Role, ComponentType<WidgetProps>[]> = {
  admin: MANAGER_WIDGETS,
  manager: MANAGER_WIDGETS,
  dispatcher: [
    UnacknowledgedAlertsWidget,
    ActiveVehiclesWidget,
    VehiclesWidget,
    LatestEventsWidget,
  ],
  operator: [OwnVehicleWidget, OperatorTodayWidget, OwnScoreWidget, LatestEventsWidget],
  custodian: [AssignedVehiclesWidget, LatestEventsWidget],
  inspector: [DocumentsDueWidget, LowestScoresWidget, WeeklyDistanceWidget, ProtectedTripsWidget],
};
