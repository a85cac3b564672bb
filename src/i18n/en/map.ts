export const map = {
  unavailable: 'Map unavailable',
  reload: 'Reload',
  detailsOffline: 'Offline — details missing',
  detailsFailed: "Couldn't load the details",
} as const;
