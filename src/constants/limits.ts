/** The longest name that the server accepts for an asset or a geofence. */
export const MAX_NAME_LENGTH = 60;
