import type { SocketMessage } from '@/types/api';

/** The server sends heartbeats, so a longer silence means a half-open connection. */
const SILENCE_TIMEOUT_MS = 60_000;
const CONNECT_TIMEOUT_MS = 15_000;
const ABNORMAL_CLOSE_CODE = 1006;

interface ConnectionOptions {
  url: string;
  token: string;
  onMessage: (message: SocketMessage) => void;
  /** Called at most once, and never after the caller has closed the connection. */
  onClose: (code: number) => void;
}

/** Opens and authenticates one WebSocket connection. Returns the function that closes it. */
export function openConnection({ url, token, onMessage, onClose }: ConnectionOptions): () => void {
  const socket = new WebSocket(url);
  let timeoutId = setTimeout(() => handleClose(ABNORMAL_CLOSE_CODE), CONNECT_TIMEOUT_MS);

  function close(): void {
    clearTimeout(timeoutId);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleClose(code: number): void {
    close();
    onClose(code);
  }

  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onclose = (event) => handleClose(event.code);
  socket.onmessage = (event) => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => handleClose(ABNORMAL_CLOSE_CODE), SILENCE_TIMEOUT_MS);
    onMessage(JSON.parse(event.data));
  };

  return close;
}
