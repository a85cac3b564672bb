export const more = {
  title: 'More',
  sections: { operations: 'Operations', review: 'Review' },
  /** Keyed by screen name. */
  items: {
    Trips: 'Trips',
    Geofences: 'Geofences',
    ProtectedTrips: 'Protected Trips',
    Behavior: 'Driver Behavior',
    Compliance: 'Compliance',
    Reports: 'Reports',
    Users: 'Users',
    Settings: 'Settings',
  },
} as const;
