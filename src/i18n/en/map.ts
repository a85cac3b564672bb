export const map = {
  unavailable: 'Map unavailable',
  reload: 'Reload',
} as const;
