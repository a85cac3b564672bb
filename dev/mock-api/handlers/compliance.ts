import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import uniqueId from 'lodash/uniqueId';

import { buildComplianceItem, mockComplianceItems } from '../data/compliance';
import { mockVehicles } from '../data/vehicles';
import { buildErrorResponse, http } from '../http';

export const complianceHandlers = [
  http.get('/compliance', ({ query, response }) => {
    const status = query.get('status');
    const vehicleId = query.get('vehicleId');
    const search = query.get('search')?.toLowerCase() ?? '';
    const items = sortBy(mockComplianceItems.value, 'expiresOn')
      .filter((item) => !status || item.status === status)
      .filter((item) => !vehicleId || item.vehicleId === vehicleId)
      .filter((item) => item.vehicleName.toLowerCase().includes(search))
      .slice(0, Number(query.get('limit') ?? Infinity));
    return response(200).json({ items, nextCursor: null });
  }),

  http.get('/compliance/summary', ({ response }) => {
    const counts = countBy(mockComplianceItems.value, 'status');
    return response(200).json({
      expiredCount: counts.expired ?? 0,
      dueSoonCount: counts.due_soon ?? 0,
      validCount: counts.valid ?? 0,
    });
  }),

  http.post('/compliance', async ({ request, response }) => {
    const body = await request.json();
    const vehicle = mockVehicles.value.find(({ id }) => id === body.vehicleId);
    if (!vehicle) return response.untyped(buildErrorResponse(404, 'not_found'));
    const item = buildComplianceItem({
      ...body,
      id: uniqueId('new-document-'),
      vehicleName: vehicle.name,
    });
    mockComplianceItems.value.push(item);
    return response(201).json(item);
  }),

  http.patch('/compliance/{item_id}', async ({ params, request, response }) => {
    const item = mockComplianceItems.value.find(({ id }) => id === params.item_id);
    if (!item) return response.untyped(buildErrorResponse(404, 'not_found'));
    Object.assign(item, buildComplianceItem({ ...item, ...(await request.json()) }));
    return response(200).json(item);
  }),

  http.delete('/compliance/{item_id}', ({ params, response }) => {
    mockComplianceItems.value = mockComplianceItems.value.filter(({ id }) => id !== params.item_id);
    return response(204).empty();
  }),
];
