import { addMinutes } from 'date-fns/addMinutes';

import type { CommandRead } from '@/types/api';

import { createMockStore } from '../store';

export function buildCommand(overrides: Partial<CommandRead> = {}): CommandRead {
  const now = new Date();
  return {
    id: 'command-1',
    vehicleId: 'vehicle-2',
    type: 'status_request',
    state: 'queued',
    failureReason: null,
    confirmed: false,
    response: null,
    createdBy: 'user-manager',
    createdByName: 'Maya Okafor',
    createdAt: now.toISOString(),
    expiresAt: addMinutes(now, 2).toISOString(),
    ...overrides,
  };
}

/** Newest first. */
export const mockCommands = createMockStore(() => [
  buildCommand({ state: 'acknowledged', confirmed: true, response: 'GPS:1 Sat:11' }),
]);
