import { replaceEqualDeep } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';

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
  return isStale ? current : replaceEqualDeep(current, incoming);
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
  return sortBy(fetched, getSortKey).map((position) =>
    selectNewerPosition(cachedById.get(position.vehicleId), position),
  );
}

function isEarlier(timestamp: string, otherTimestamp: string): boolean {
  return timestamp !== otherTimestamp && Date.parse(timestamp) < Date.parse(otherTimestamp);
}

/** Pads numbers, so that "Van 2" sorts before "Van 10". */
function getSortKey({ name, vehicleId }: LatestPosition): string {
  const paddedName = name.replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
  return `${paddedName.toLowerCase()}\n${vehicleId}`;
}
