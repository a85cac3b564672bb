import { useInfiniteQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { createCommand, listCommands } from '@/services/endpoints/commands';
import type { CommandRead, CommandType } from '@/types/api';

import { cursorPaging, selectItems } from './cursor-paging';
import { useApiMutation } from './use-api-mutation';
import { useInvalidateResources } from './use-invalidate-resources';

/** Shows a command's outcome even while the socket is down. */
const PENDING_REFETCH_INTERVAL_MS = 5000;
/** The server's command timeout. An older key could only return a command that has expired. */
const IDEMPOTENCY_KEY_LIFETIME_MS = 120_000;

interface CommandIntent {
  type: CommandType;
  idempotencyKey: string;
  expiresAtMs: number;
}

function isCommandPending({ state }: CommandRead): boolean {
  return state === 'queued' || state === 'sent';
}

export function useCommands(vehicleId: string) {
  return useInfiniteQuery({
    queryKey: ['commands', vehicleId],
    queryFn: ({ pageParam, signal }) => listCommands({ vehicleId, cursor: pageParam }, signal),
    ...cursorPaging,
    select: selectItems,
    refetchInterval: ({ state }) =>
      state.data?.pages[0].items.some(isCommandPending) && PENDING_REFETCH_INTERVAL_MS,
    meta: { resources: ['commands'] },
  });
}

/**
 * A failed request may still have reached the server. Sending the same type again therefore reuses
 * its `Idempotency-Key`, and creates no second command.
 */
export function useSendCommand(vehicleId: string) {
  const invalidateCommands = useInvalidateResources('commands');
  const unconfirmedIntentRef = useRef<CommandIntent>(null);

  function getIntent(type: CommandType): CommandIntent {
    const intent = unconfirmedIntentRef.current;
    if (intent?.type === type && Date.now() < intent.expiresAtMs) return intent;
    return {
      type,
      idempotencyKey: randomUUID(),
      expiresAtMs: Date.now() + IDEMPOTENCY_KEY_LIFETIME_MS,
    };
  }

  return useApiMutation({
    action: 'sendCommand',
    mutationFn: async (type: CommandType) => {
      const intent = getIntent(type);
      unconfirmedIntentRef.current = intent;
      await createCommand({ vehicleId, type }, intent.idempotencyKey);
      unconfirmedIntentRef.current = null;
    },
    // Not awaited: a slow refetch must not delay an unlock that follows a mistaken lock.
    onSuccess: () => void invalidateCommands(),
  });
}
