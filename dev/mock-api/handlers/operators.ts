import { addAssignedVehicles, buildOperator, mockOperators } from '../data/operators';
import { buildCurrentUser } from '../data/sessions';
import { http } from '../http';
import { matchesFilter, matchesSearch } from '../search';
import { getMockRecord } from '../store';

const LINKABLE_USERS = (['operator', 'custodian', 'inspector'] as const).map((role) =>
  buildCurrentUser(role),
);

function findUserName(userId: string | null) {
  return LINKABLE_USERS.find(({ id }) => id === userId)?.name ?? null;
}

export const operatorHandlers = [
  http.get('/operators', ({ query, response }) => {
    const items = mockOperators.value
      .map(addAssignedVehicles)
      .filter(
        (operator) =>
          matchesSearch(query.get('search'), operator.name, operator.phone) &&
          matchesFilter(query.get('role'), operator.role) &&
          matchesFilter(query.get('status'), operator.status) &&
          matchesFilter(query.get('assigned'), operator.vehicles.length > 0),
      );
    return response(200).json({ items, nextCursor: null });
  }),

  http.post('/operators', async ({ request, response }) => {
    const id = `operator-${mockOperators.value.length + 1}`;
    const operator = buildOperator({ ...(await request.json()), id });
    operator.userName = findUserName(operator.userId);
    mockOperators.value.push(operator);
    return response(201).json(operator);
  }),

  http.get('/operators/linkable-users', ({ query, response }) => {
    const items = LINKABLE_USERS.filter(({ name }) => matchesSearch(query.get('search'), name));
    return response(200).json({ items, nextCursor: null });
  }),

  http.get('/operators/{operator_id}', ({ params, response }) => {
    const operator = getMockRecord(mockOperators.value, params.operator_id);
    return response(200).json(addAssignedVehicles(operator));
  }),

  http.patch('/operators/{operator_id}', async ({ params, request, response }) => {
    const operator = getMockRecord(mockOperators.value, params.operator_id);
    Object.assign(operator, await request.json());
    operator.userName = findUserName(operator.userId);
    return response(200).json(addAssignedVehicles(operator));
  }),
];
