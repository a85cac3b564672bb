import { partialMatchKey, type QueryKey } from '@tanstack/react-query';

/**
 * A `placeholderData` option that keeps the previous result only while the query key still starts
 * with `keyPrefix`. Sorting then keeps the content, but a new range never shows the old figures.
 */
export function keepPreviousDataWithin(keyPrefix: QueryKey) {
  return <Data>(previousData: Data | undefined, previousQuery?: { queryKey: QueryKey }) =>
    previousQuery && partialMatchKey(previousQuery.queryKey, keyPrefix) ? previousData : undefined;
}
