export interface Observable<Value> {
  get: () => Value;
  set: (value: Value) => void;
  /** Calls `listener` after each change. Returns the function that unsubscribes it. */
  subscribe: (listener: () => void) => () => void;
}

/** Holds state outside React in the shape that `useSyncExternalStore` reads. */
export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
