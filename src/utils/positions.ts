import memoize from 'lodash/memoize';

import type { LatestPosition } from '@/types/api';

const SORT_KEY_DIGIT_COUNT = 10;

/** Returns `current` itself if `incoming` is equal to it, has an older fix or an older state. */
export function selectNewerPosition(
  current: LatestPosition | undefined,
  incoming: LatestPosition,
): LatestPosition {
  if (!current) return incoming;
  const isStale =
    isEarlier(incoming.ts, current.ts) || isEarlier(incoming.updatedAt, current.updatedAt);
  return isStale || hasEqualFields(current, incoming) ? current : incoming;
}

/** Applies socket updates, by vehicle id. A vehicle's first position is appended. */
export function applyPositionUpdates(
  positions: readonly LatestPosition[],
  updates: ReadonlyMap<string, LatestPosition>,
): LatestPosition[] {
  const unmatchedUpdates = new Map(updates);
  const updatedPositions = positions.map((position) => {
    const update = updates.get(position.vehicleId);
    if (!update) return position;
    unmatchedUpdates.delete(position.vehicleId);
    return selectNewerPosition(position, update);
  });
  return [...updatedPositions, ...unmatchedUpdates.values()];
}

/** `fetched` decides which vehicles exist, but the socket may have delivered newer positions. */
export function mergeFetchedPositions(
  cached: readonly LatestPosition[],
  fetched: readonly LatestPosition[],
): LatestPosition[] {
  const cachedById = new Map(cached.map((position) => [position.vehicleId, position]));
  return sortByName(fetched).map((position) =>
    selectNewerPosition(cachedById.get(position.vehicleId), position),
  );
}

function isEarlier(timestamp: string, otherTimestamp: string): boolean {
  return timestamp !== otherTimestamp && Date.parse(timestamp) < Date.parse(otherTimestamp);
}

function hasEqualFields(first: LatestPosition, second: LatestPosition): boolean {
  let field: keyof LatestPosition;
  for (field in second) {
    if (first[field] !== second[field]) return false;
  }
  return true;
}

/** Pads numbers, so that "Van 2" sorts before "Van 10". */
const getSortKey = memoize((name: string) =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0')),
);

function sortByName(positions: readonly LatestPosition[]): LatestPosition[] {
  return positions
    .map((position) => ({ position, key: `${getSortKey(position.name)}\n${position.vehicleId}` }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ position }) => position);
}
