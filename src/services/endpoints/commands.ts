import { apiClient } from '@/services/api-client';
import type { CommandCreate, operations, PageCommandRead } from '@/types/api';

type CommandQuery = operations['list_commands']['parameters']['query'];

export async function listCommands(
  params: CommandQuery,
  signal: AbortSignal,
): Promise<PageCommandRead> {
  const response = await apiClient.get<PageCommandRead>('/commands', { params, signal });
  return response.data;
}

export async function createCommand(request: CommandCreate, idempotencyKey: string): Promise<void> {
  await apiClient.post('/commands', request, { headers: { 'Idempotency-Key': idempotencyKey } });
}
