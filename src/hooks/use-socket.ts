import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useSocketClient } from '@/context/socket';
import type { SocketStatus } from '@/services/socket/socket-client';
import type { SocketMessage } from '@/types/api';

type MessageType = SocketMessage['type'];
type MessageOfType<Type extends MessageType> = Extract<SocketMessage, { type: Type }>;

function hasType<Type extends MessageType>(
  message: SocketMessage,
  type: Type,
): message is MessageOfType<Type> {
  return message.type === type;
}

/**
 * Calls the latest `handler` for each message of `type` while `enabled` is true. A query that only
 * needs a refetch declares `meta.resources` instead.
 */
export function useSocketMessage<Type extends MessageType>(
  type: Type,
  handler: (message: MessageOfType<Type>) => void,
  { enabled = true } = {},
): void {
  const client = useSocketClient();
  const handleMessage = useEffectEvent((message: SocketMessage) => {
    if (hasType(message, type)) handler(message);
  });
  useEffect(() => {
    if (enabled) return client.subscribe((message) => handleMessage(message));
  }, [client, enabled]);
}

export function useSocketStatus(): SocketStatus {
  const { status } = useSocketClient();
  return useSyncExternalStore(status.subscribe, status.get);
}
