export { authHandlers } from './auth';
export { alertHandlers } from './alerts';
export { dashboardHandlers } from './dashboard';
