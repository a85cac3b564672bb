import { focusManager, onlineManager } from '@tanstack/react-query';

import type { SocketClient } from './socket-client';

/** Runs `client` while the app is in the foreground with a network. Returns the stop function. */
export function startSocketLifecycle(client: SocketClient): () => void {
  function updateConnection(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) client.start();
    else client.stop();
  }

  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  updateConnection();

  return () => {
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    client.stop();
  };
}
