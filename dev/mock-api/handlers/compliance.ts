import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import uniqueId from 'lodash/uniqueId';

import { buildComplianceItem, mockComplianceItems } from '../data/compliance';
import { mockVehicles } from '../data/vehicles';
import { http } from '../http';
import { matchesFilter, matchesSearch } from '../search';
import { getMockRecord } from '../store';

export const complianceHandlers = [
  http.get('/compliance', ({ query, response }) => {
    const items = sortBy(mockComplianceItems.value, 'expiresOn')
      .filter(
        (item) =>
          matchesSearch(query.get('search'), item.vehicleName) &&
          matchesFilter(query.get('status'), item.status) &&
          matchesFilter(query.get('vehicleId'), item.vehicleId),
      )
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
    const vehicle = getMockRecord(mockVehicles.value, body.vehicleId);
    const item = buildComplianceItem({
      ...body,
      id: uniqueId('new-document-'),
      vehicleName: vehicle.name,
    });
    mockComplianceItems.value.push(item);
    return response(201).json(item);
  }),

  http.patch('/compliance/{item_id}', async ({ params, request, response }) => {
    const item = getMockRecord(mockComplianceItems.value, params.item_id);
    Object.assign(item, buildComplianceItem({ ...item, ...(await request.json()) }));
    return response(200).json(item);
  }),

  http.delete('/compliance/{item_id}', ({ params, response }) => {
    mockComplianceItems.value = mockComplianceItems.value.filter(({ id }) => id !== params.item_id);
    return response(204).empty();
  }),
];
