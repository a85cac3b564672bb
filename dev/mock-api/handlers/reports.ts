import { buildReport, REPORT_RECIPIENTS } from '../data/reports';
import { http } from '../http';
import { matchesSearch } from '../search';

export const reportHandlers = [
  http.get('/reports', ({ response }) =>
    response(200).json({ items: [buildReport('activity')], nextCursor: null }),
  ),

  http.post('/reports', async ({ request, response }) => {
    const { type } = await request.json();
    return response(201).json(buildReport(type));
  }),

  http.get('/reports/recipients', ({ query, response }) => {
    const items = REPORT_RECIPIENTS.filter(({ name, email }) =>
      matchesSearch(query.get('search'), name, email),
    );
    return response(200).json({ items, nextCursor: null });
  }),

  http.get('/reports/{report_id}/rows', ({ response }) =>
    response(200).json({ items: [], nextCursor: null }),
  ),

  http.get('/reports/{report_id}/csv', ({ response }) =>
    response(200).text('Vehicle,Trips\r\nVan 07,41\r\n'),
  ),

  http.post('/reports/{report_id}/share', ({ response }) =>
    response(200).json({ refusedRecipients: [] }),
  ),
];
