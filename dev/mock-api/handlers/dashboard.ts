import { buildDashboard } from '../data/dashboard';
import { http } from '../http';

export const dashboardHandlers = [
  http.get('/dashboard', ({ response }) => response(200).json(buildDashboard())),
];
