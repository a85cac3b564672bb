/** Names and states that several features show. */
export const labels = {
  vehicleStatus: { online: 'Online', idle: 'Idle', parked: 'Parked', offline: 'Offline' },
  severity: { critical: 'Critical', warning: 'Warning', info: 'Info' },
  acknowledged: 'Acknowledged',
  engineLocked: 'Engine locked',
  noTracker: 'No tracker yet',
  role: {
    admin: 'Administrator',
    manager: 'Fleet manager',
    dispatcher: 'Dispatcher',
    operator: 'Operator',
    custodian: 'Custodian',
    inspector: 'Inspector',
  },
} as const;
