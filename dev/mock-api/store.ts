import { buildErrorResponse } from './http';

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

/** Throws a 404 response for an unknown `id`. msw answers the request with a thrown response. */
export function getMockRecord<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw buildErrorResponse(404, 'not_found');
  return item;
}
