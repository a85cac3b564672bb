import type { SocketMessage } from '@/types/api';
import { createObservable, type Observable } from '@/utils/observable';

import { openConnection } from './transport';

const SESSION_ENDED_CLOSE_CODE = 4401;
const PERMISSIONS_CHANGED_CLOSE_CODE = 4409;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

export type SocketStatus = 'connecting' | 'connected' | 'disconnected';

export interface SocketClient {
  status: Observable<SocketStatus>;
  /** Connects, and reconnects after any interruption, until `stop` is called. */
  start: () => void;
  stop: () => void;
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: (message: SocketMessage) => void) => () => void;
}

interface SocketClientOptions {
  apiBaseUrl: string;
  token: string;
  onSessionEnded: () => void;
}

/** Exponential backoff. The jitter spreads out the clients of a server that has restarted. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

export function createSocketClient({
  apiBaseUrl,
  token,
  onSessionEnded,
}: SocketClientOptions): SocketClient {
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/ws`;
  const status = createObservable<SocketStatus>('disconnected');
  const listeners = new Set<(message: SocketMessage) => void>();
  let closeConnection: (() => void) | undefined;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    clearTimeout(retryTimeoutId);
    status.set('connecting');
    closeConnection = openConnection({
      url,
      token,
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  function handleMessage(message: SocketMessage): void {
    if (message.type === 'ready') {
      failureCount = 0;
      status.set('connected');
    }
    listeners.forEach((listener) => listener(message));
  }

  function handleClose(code: number): void {
    status.set('disconnected');
    if (code === SESSION_ENDED_CLOSE_CODE) {
      onSessionEnded();
    } else if (code === PERMISSIONS_CHANGED_CLOSE_CODE) {
      connect();
    } else {
      retryTimeoutId = setTimeout(connect, getRetryDelayMs(failureCount));
      failureCount += 1;
    }
  }

  return {
    status,
    start() {
      if (status.get() === 'disconnected') connect();
    },
    stop() {
      clearTimeout(retryTimeoutId);
      closeConnection?.();
      failureCount = 0;
      status.set('disconnected');
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
