const resetCallbacks: (() => void)[] = [];

/** Mutable state that handlers share. Jest restores the initial value before each test. */
export function createMockStore<Value>(createInitialValue: () => Value): { value: Value } {
  const store = { value: createInitialValue() };
  resetCallbacks.push(() => {
    store.value = createInitialValue();
  });
  return store;
}

export function resetMockStores(): void {
  resetCallbacks.forEach((reset) => reset());
}
