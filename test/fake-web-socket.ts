import { act } from '@testing-library/react-native';

import type { SocketMessage } from '@/types/api';

/** Opens at once and answers the authentication message with `ready`, as the server does. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  sentMessages: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
    void Promise.resolve().then(() => this.onopen?.());
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
    this.receive({ type: 'ready' });
  }

  receive(message: SocketMessage): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  close(): void {
    this.isClosed = true;
  }
}

export function getOpenSockets(): FakeWebSocket[] {
  return FakeWebSocket.instances.filter((socket) => !socket.isClosed);
}

export async function emitSocketMessage(message: SocketMessage): Promise<void> {
  await act(async () => getOpenSockets()[0].receive(message));
}

export async function emitSocketClose(code: number): Promise<void> {
  await act(async () => getOpenSockets()[0].onclose?.({ code }));
}
