/** `name` is the kind alone; `title` describes one alert and needs its details. */
export const alertKinds = {
  enter: { name: 'Zone entry', title: 'Entered {{geofenceName}}' },
  exit: { name: 'Zone exit', title: 'Left {{geofenceName}}' },
  speeding: { name: 'Speeding', title: '{{speed}} in a {{limit}} zone' },
  harsh_brake: { name: 'Harsh braking' },
  harsh_accel: { name: 'Harsh acceleration' },
  idle: { name: 'Idling', title: 'Idle for {{duration}}' },
  device_offline: { name: 'Tracker went offline' },
  sos: { name: 'SOS button pressed' },
  power_cut: { name: 'Tracker lost power' },
} as const;
