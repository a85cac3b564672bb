import uniqueId from 'lodash/uniqueId';

import { buildCommand, mockCommands } from '../data/commands';
import { http } from '../http';

export const commandHandlers = [
  http.get('/commands', ({ query, response }) => {
    const items = mockCommands.value.filter(
      ({ vehicleId }) => vehicleId === query.get('vehicleId'),
    );
    return response(200).json({ items, nextCursor: null });
  }),

  http.post('/commands', async ({ request, response }) => {
    const command = buildCommand({ ...(await request.json()), id: uniqueId('new-command-') });
    mockCommands.value.unshift(command);
    return response(201).json(command);
  }),
];
