import { mockAlerts } from '../data/alerts';
import { findRequestUser } from '../data/sessions';
import { buildErrorResponse, http } from '../http';

export const notificationHandlers = [
  http.get('/notifications/missed-alerts', ({ query, response }) => {
    const raisedAfter = query.get('raisedAfter');
    return response(200).json({
      items: mockAlerts.value.filter(({ raisedAt }) => raisedAfter && raisedAt > raisedAfter),
      nextRaisedAfter: raisedAfter ?? new Date().toISOString(),
    });
  }),

  http.patch('/notifications/preferences', async ({ request, response }) => {
    const user = findRequestUser(request);
    if (!user) return response.untyped(buildErrorResponse(401, 'unauthorized'));
    return response(200).json(Object.assign(user, await request.json()));
  }),
];
