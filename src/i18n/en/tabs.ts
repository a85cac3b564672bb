export const tabs = {
  Dashboard: 'Dashboard',
  Alerts: 'Alerts',
  LiveMap: 'Map',
  Assets: 'Assets',
  More: 'More',
  Trips: 'Trips',
  Profile: 'Profile',
  Compliance: 'Compliance',
  Behavior: 'Behavior',
  alertsWithBadge: 'Alerts, {{badge}} unacknowledged',
} as const;
