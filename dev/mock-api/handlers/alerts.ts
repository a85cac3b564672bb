import { http } from '../http';

export const alertHandlers = [
  http.get('/alerts/summary', ({ response }) => response(200).json({ unacknowledgedCount: 4 })),
];
