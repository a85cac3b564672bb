import { FakeWebSocket, getOpenSockets } from '@test/fake-web-socket';

import { createSocketClient } from './socket-client';

async function startClient() {
  const onSessionEnded = jest.fn();
  const client = createSocketClient({
    apiBaseUrl: 'https://fleet.test',
    token: 'abc',
    onSessionEnded,
  });
  client.start();
  await jest.advanceTimersByTimeAsync(0);
  return { client, onSessionEnded, socket: FakeWebSocket.instances[0] };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

afterEach(() => jest.clearAllTimers());

it('sends the token in the first message instead of the URL', async () => {
  const { socket } = await startClient();

  expect(socket.url).toBe('wss://fleet.test/ws');
  expect(socket.sentMessages).toEqual([{ token: 'abc' }]);
});

it('reconnects within a second of a dropped connection', async () => {
  const { client, socket } = await startClient();

  socket.onclose?.({ code: 1006 });
  await jest.advanceTimersByTimeAsync(1000);

  expect(client.status.get()).toBe('connected');
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('doubles the retry delay while the server refuses connections', async () => {
  const { socket } = await startClient();
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);
  const sendSpy = jest
    .spyOn(FakeWebSocket.prototype, 'send')
    .mockImplementation(() => getOpenSockets()[0].onclose?.({ code: 1006 }));

  socket.onclose?.({ code: 1006 });
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);
  randomSpy.mockRestore();
  sendSpy.mockRestore();

  expect(FakeWebSocket.instances).toHaveLength(4);
});

it('replaces a connection that is silent for 60 s', async () => {
  const { socket } = await startClient();

  await jest.advanceTimersByTimeAsync(61_000);

  expect(socket.isClosed).toBe(true);
  expect(getOpenSockets()).toHaveLength(1);
});

it('keeps a connection that receives heartbeats', async () => {
  const { socket } = await startClient();

  await jest.advanceTimersByTimeAsync(50_000);
  socket.receive({ type: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(50_000);

  expect(socket.isClosed).toBe(false);
});

it('ends the session without reconnecting on close code 4401', async () => {
  const { onSessionEnded, socket } = await startClient();

  socket.onclose?.({ code: 4401 });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(onSessionEnded).toHaveBeenCalledTimes(1);
  expect(getOpenSockets()).toEqual([]);
});

it('cancels a pending reconnection when stopped', async () => {
  const { client, socket } = await startClient();

  socket.onclose?.({ code: 1006 });
  client.stop();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getOpenSockets()).toEqual([]);
});
