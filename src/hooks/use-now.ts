import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/**
 * Returns epoch milliseconds rounded down to `resolutionMs`, and re-renders when that value
 * changes. All callers share one timer.
 */
export function useNow(resolutionMs = TICK_INTERVAL_MS): number {
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(Date.now() / resolutionMs) * resolutionMs,
  );
}
