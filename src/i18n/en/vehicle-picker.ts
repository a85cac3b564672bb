export const vehiclePicker = {
  title: 'Vehicle',
  searchPlaceholder: 'Search name or plate',
} as const;
