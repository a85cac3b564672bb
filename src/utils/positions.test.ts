import { buildLatestPosition } from '@dev/mock-api/data/vehicles';

import { applyPositionUpdates, mergeFetchedPositions, selectNewerPosition } from './positions';

const EARLIER = '2027-01-08T10:00:00Z';
const NOW = '2027-01-08T10:00:00.500000Z';
const LATER = '2027-01-08T10:00:05Z';

const van = buildLatestPosition({ vehicleId: 'van', name: 'Van 2', ts: NOW, updatedAt: NOW });
const otherVan = { ...van, vehicleId: 'other-van', name: 'Van 10' };

describe('selectNewerPosition', () => {
  it.each([
    ['a late fix', { ts: EARLIER, updatedAt: LATER, lat: 1 }],
    ['a stale state', { updatedAt: EARLIER, lat: 1 }],
    ['an equal copy', {}],
  ])('keeps the current object for %s', (_name, changes) => {
    expect(selectNewerPosition(van, { ...van, ...changes })).toBe(van);
  });

  it('accepts a status change without a new fix', () => {
    const position = selectNewerPosition(van, { ...van, updatedAt: LATER, status: 'offline' });

    expect(position.status).toBe('offline');
  });
});

describe('applyPositionUpdates', () => {
  it('keeps the identity of a vehicle without an update', () => {
    const updates = new Map([['van', { ...van, ts: LATER }]]);

    expect(applyPositionUpdates([van, otherVan], updates)[1]).toBe(otherVan);
  });

  it("appends a vehicle's first position", () => {
    const updates = new Map([['other-van', otherVan]]);

    expect(applyPositionUpdates([van], updates)).toEqual([van, otherVan]);
  });
});

describe('mergeFetchedPositions', () => {
  it('keeps a socket position that is newer than the response', () => {
    expect(mergeFetchedPositions([van], [{ ...van, ts: EARLIER, lat: 1 }])).toEqual([van]);
  });

  it('removes a vehicle that the response omits', () => {
    expect(mergeFetchedPositions([van, otherVan], [van])).toEqual([van]);
  });

  it('sorts numbers in names by value', () => {
    const positions = mergeFetchedPositions([], [otherVan, van]);

    expect(positions.map(({ name }) => name)).toEqual(['Van 2', 'Van 10']);
  });
});
