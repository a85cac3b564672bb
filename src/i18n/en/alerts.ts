export const alerts = {
  title: 'Alerts',
  subtitle_zero: 'Nothing needs attention',
  subtitle_one: '{{count}} needs attention',
  subtitle_other: '{{countLabel}} need attention',
  newAlerts_one: '{{count}} new alert',
  newAlerts_other: '{{count}} new alerts',
  periods: {
    today: 'Today',
    last7Days: 'Last 7 days',
    last30Days: 'Last 30 days',
    allTime: 'All time',
    custom: 'Choose dates',
  },
  filters: {
    period: 'Date range',
    severity: 'Severity',
    vehicle: 'Vehicle',
    allVehicles: 'All vehicles',
    oneVehicle: '1 vehicle',
    needsAttention: 'Needs attention',
  },
  empty: {
    title: 'No alerts in this range',
    filtered: 'Try a longer range, or another severity or vehicle.',
    unfiltered: 'New alerts appear here as they happen.',
    clearFilters: 'Clear filters',
    showUnacknowledged: 'Show all that need attention',
  },
  acknowledgeAll: {
    label: 'Acknowledge all',
    title: 'Acknowledge all?',
    message:
      'This covers the alerts under your current filters. New ones will still need attention.',
    confirm_zero: 'Nothing to acknowledge here',
    confirm_one: 'Acknowledge {{count}} alert',
    confirm_other: 'Acknowledge {{countLabel}} alerts',
    done_zero: 'These alerts were already acknowledged',
    done_one: '{{count}} alert acknowledged',
    done_other: '{{count, number}} alerts acknowledged',
  },
} as const;

export const alertDetail = {
  title: 'Alert',
  vehicle: 'Vehicle',
  operator: 'Operator',
  noOperator: 'Unassigned',
  geofence: 'Geofence',
  address: 'Address',
  acknowledgedBy: 'Acknowledged by',
  noPosition: "The tracker hadn't reported a position yet.",
  marker: '{{vehicleName}} at the time of the alert',
  limit: 'Limit {{limit}}',
  overLimit: '{{excess}} over the limit',
  atLimit: 'Reached the limit',
  gravityUnit: 'g',
  call: 'Call {{name}}',
  play: 'Play the trip from this moment',
  acknowledge: 'Acknowledge',
  notAcknowledged: 'Not acknowledged yet',
  notFound: {
    title: "This alert isn't available",
    message: 'It was removed, or it belongs to a vehicle that you no longer have access to.',
  },
  zones: {
    restricted: 'a restricted zone',
    allowed: 'an allowed zone',
    speed: 'a speed zone',
    alert: 'an alert zone',
  },
  descriptions: {
    enter: 'The vehicle drove into {{zone}}.',
    exit: 'The vehicle drove out of {{zone}}.',
    speeding: 'The vehicle stayed above the speed limit.',
    harsh_brake: 'The tracker detected sudden braking.',
    harsh_accel: 'The tracker detected sudden acceleration.',
    idle: 'The engine ran while the vehicle stood still.',
    device_offline: 'The tracker sent nothing for {{duration}}. This is its last known position.',
    sos: 'Someone pressed the SOS button in the vehicle. Check on the operator now.',
    power_cut: "The tracker lost the vehicle's power. It may have been unplugged.",
  },
} as const;

export const notifications = {
  alertTitle: '{{vehicleName}}: {{title}}',
  summary: {
    critical: '{{countLabel}} new critical alerts',
    warning: '{{countLabel}} new warnings',
    info: '{{countLabel}} new info alerts',
    body: 'Latest — {{title}}',
  },
  severities: {
    critical: {
      name: 'Critical alerts',
      description: 'Restricted zones, SOS, power cuts, severe speeding',
    },
    warning: { name: 'Warnings', description: 'Speeding, harsh driving, lost signal' },
    info: { name: 'Info alerts', description: 'Zone entries and exits, idling' },
  },
  settings: {
    title: 'Notifications',
    denied: 'Notifications are off on this phone. Alerts show only in the app.',
    openSystemSettings: 'Open settings',
    email: 'E-mail critical alerts',
    delayNote:
      'While Roadstead is closed, notifications can be 15 minutes late or more. E-mail is sent straight away.',
  },
} as const;
