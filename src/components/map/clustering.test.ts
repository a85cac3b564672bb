import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { clusterItems } from './clustering';

const CENTER = { lat: 52, lon: 13 };
const NEIGHBOR = { lat: 52.001, lon: 13 };
const VIEWPORT = { center: CENTER, zoom: 12, width: 390, height: 844 };

it('groups items whose markers would overlap', () => {
  const clusters = clusterItems([CENTER, NEIGHBOR], VIEWPORT, 150);

  expect(clusters.map((cluster) => cluster.getItems())).toEqual([[CENTER, NEIGHBOR]]);
});

it('separates the same items at a higher zoom', () => {
  const clusters = clusterItems([CENTER, NEIGHBOR], { ...VIEWPORT, zoom: 16 }, 150);

  expect(clusters.map(({ count }) => count)).toEqual([1, 1]);
});

it('omits items far outside the viewport', () => {
  const clusters = clusterItems([{ lat: 48, lon: 11 }, CENTER], VIEWPORT, 150);

  expect(clusters.map(({ firstItem }) => firstItem)).toEqual([CENTER]);
});

it('keeps 5,000 items on a tablet within maxCount clusters', () => {
  const items = range(5000).map((index) => ({
    lat: 51.9 + Math.floor(index / 50) * 0.002,
    lon: 12.85 + (index % 50) * 0.006,
  }));

  const clusters = clusterItems(items, { ...VIEWPORT, width: 1024, height: 1366 }, 150);

  expect(clusters.length).toBeLessThanOrEqual(150);
  expect(sumBy(clusters, 'count')).toBe(5000);
});
