export { authHandlers } from './auth';
export { alertHandlers } from './alerts';
export { dashboardHandlers } from './dashboard';
export { geofenceHandlers } from './geofences';
export { positionHandlers } from './positions';
export { vehicleHandlers } from './vehicles';
