// Serves the mock handlers over HTTP, for app work without the Python server.
import { createServer, type IncomingMessage } from 'node:http';
import { arrayBuffer } from 'node:stream/consumers';

import { getResponse } from 'msw';
import { WebSocketServer } from 'ws';

import accounts from '@dev/accounts.json';

import { handlers } from '.';
import { buildErrorResponse, MOCK_API_BASE_URL } from './http';

const HOST = process.env.API_HOST ?? '127.0.0.1';
const PORT = Number(process.env.API_PORT ?? 8000);
const HEARTBEAT_INTERVAL_MS = 20_000;

async function handleRequest(incoming: IncomingMessage): Promise<Response> {
  if (incoming.method === 'OPTIONS') return new Response(null, { status: 204 });
  const body = await arrayBuffer(incoming);
  const request = new Request(MOCK_API_BASE_URL + incoming.url, {
    method: incoming.method,
    headers: Object.entries(incoming.headers).map<[string, string]>(([name, value]) => [
      name,
      String(value),
    ]),
    body: body.byteLength > 0 ? body : undefined,
  });
  return (await getResponse(handlers, request)) ?? buildErrorResponse(404, 'not_found');
}

const server = createServer(async (incoming, outgoing) => {
  const response = await handleRequest(incoming).catch((error: unknown) => {
    console.error(error);
    return buildErrorResponse(500, 'internal_server_error');
  });
  outgoing.writeHead(response.status, {
    ...Object.fromEntries(response.headers),
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': '*',
    'Access-Control-Allow-Headers': 'Authorization, *',
  });
  outgoing.end(Buffer.from(await response.arrayBuffer()));
});

new WebSocketServer({ server, path: '/ws' }).on('connection', (socket) => {
  const intervalId = setInterval(
    () => socket.send(JSON.stringify({ type: 'heartbeat' })),
    HEARTBEAT_INTERVAL_MS,
  );
  socket.once('message', () => socket.send(JSON.stringify({ type: 'ready' })));
  socket.once('close', () => clearInterval(intervalId));
});

server.listen(PORT, HOST, () => {
  console.log(`Mock API: http://${HOST}:${PORT}, password: ${accounts.password}`);
  console.table(accounts.workspaces[0].users, ['email', 'role']);
});
