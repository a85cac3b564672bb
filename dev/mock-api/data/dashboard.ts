import countBy from 'lodash/countBy';

import type { Dashboard } from '@/types/api';

import { getDayFromToday } from '../time';
import { mockAlerts } from './alerts';
import { mockVehicles } from './vehicles';

const DAILY_DISTANCES_KM = [1150, 1420, 1630, 670, 440, 1790, 1284];

export function buildDashboard(): Dashboard {
  const vehicles = mockVehicles.value;
  const alerts = mockAlerts.value;
  return {
    fleet: {
      statusCounts: { online: 0, idle: 0, parked: 0, offline: 0, ...countBy(vehicles, 'status') },
      vehicles,
    },
    alerts: {
      todayCounts: { critical: 0, warning: 0, info: 0, ...countBy(alerts, 'severity') },
      latest: alerts,
    },
    days: DAILY_DISTANCES_KM.map((distanceKm, index) => ({
      day: getDayFromToday(index + 1 - DAILY_DISTANCES_KM.length),
      distanceKm,
      tripCount: 40,
    })),
  };
}
