export const profile = {
  title: 'Profile',
  subtitle: 'Your work account',
  role: 'Role',
  workspace: 'Workspace',
  phone: 'Phone',
  editNote: 'Your fleet admin manages these details.',
  vehicles: 'Your vehicles',
  allVehicles: 'See all {{count, number}}',
  score: 'Your driving score',
} as const;

export const settings = {
  title: 'Settings',
  display: 'Display',
  units: { label: 'Distance and speed', km: 'Kilometres', mi: 'Miles' },
  defaultUnit: { km: 'Your workspace uses kilometres', mi: 'Your workspace uses miles' },
  appearance: { label: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  timeZone: "Times are shown in your workspace's time zone, {{timeZone}}.",
  account: 'Account',
  version: 'Roadstead {{version}}',
} as const;

export const changePassword = {
  title: 'Change password',
  note: 'You stay signed in on this phone. Your other devices will be signed out.',
  current: 'Current password',
  currentRequired: 'Enter your current password.',
  currentHint: 'Forgot it? Your fleet admin can set a new one.',
  new: 'New password',
  newHint: 'Use at least {{count}} characters.',
  tooShort: 'This password is too short. Use at least {{count}} characters.',
  unchanged: 'Choose a password that differs from the current one.',
  confirmation: 'Repeat new password',
  mismatch: "The passwords don't match.",
  submit: 'Save password',
  saved: 'Password changed',
} as const;

export const users = {
  title: 'Users',
  search: 'Search name or e-mail',
  allRoles: 'All',
  ownName: '{{name}} (you)',
  deactivated: 'Deactivated',
  noMatches: 'Try another name, e-mail or role.',
  clearFilters: 'Clear filters',
} as const;
