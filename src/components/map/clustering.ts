import Supercluster from 'supercluster';

import type { Coordinate, MapViewport } from '@/types/map';

import { unprojectFromScreen } from './projection';

const CLUSTER_RADIUS = 44;
const TILE_EXTENT = 256;
/** Items this far outside the viewport are kept, so that a short pan reveals no empty edge. */
const VIEWPORT_MARGIN = 80;
const WORLD_BOUNDS: GeoJSON.BBox = [-180, -90, 180, 90];

export interface Cluster<Item> {
  coordinate: Coordinate;
  count: number;
  /** The member with the lowest index. It identifies the cluster from one update to the next. */
  firstItem: Item;
  getItems: () => Item[];
}

interface ItemProperties {
  itemIndex: number;
}

/** Groups the items near `viewport` into at most `maxCount` clusters; a lone item has `count` 1. */
export function clusterItems<Item extends Coordinate>(
  items: readonly Item[],
  viewport: MapViewport,
  maxCount: number,
): Cluster<Item>[] {
  const points = selectVisiblePoints(items, viewport);
  // Items move every second, so an index of all zoom levels would be rebuilt before its reuse.
  const zoom = Math.floor(viewport.zoom);
  let radius = CLUSTER_RADIUS / 2 ** (viewport.zoom - zoom);
  let clusters = buildClusters(items, points, zoom, radius);
  while (clusters.length > maxCount) {
    radius *= Math.SQRT2;
    clusters = buildClusters(items, points, zoom, radius);
  }
  return clusters;
}

function selectVisiblePoints(
  items: readonly Coordinate[],
  viewport: MapViewport,
): Supercluster.PointFeature<ItemProperties>[] {
  const northWest = unprojectFromScreen({ x: -VIEWPORT_MARGIN, y: -VIEWPORT_MARGIN }, viewport);
  const southEast = unprojectFromScreen(
    { x: viewport.width + VIEWPORT_MARGIN, y: viewport.height + VIEWPORT_MARGIN },
    viewport,
  );
  const points: Supercluster.PointFeature<ItemProperties>[] = [];
  items.forEach(({ lat, lon }, itemIndex) => {
    const isVisible =
      lat <= northWest.lat && lat >= southEast.lat && lon >= northWest.lon && lon <= southEast.lon;
    if (isVisible) {
      const geometry: GeoJSON.Point = { type: 'Point', coordinates: [lon, lat] };
      points.push({ type: 'Feature', geometry, properties: { itemIndex } });
    }
  });
  return points;
}

function buildClusters<Item>(
  items: readonly Item[],
  points: Supercluster.PointFeature<ItemProperties>[],
  zoom: number,
  radius: number,
): Cluster<Item>[] {
  const index = new Supercluster<ItemProperties, ItemProperties>({
    minZoom: zoom,
    maxZoom: zoom,
    radius,
    extent: TILE_EXTENT,
    reduce: (cluster, member) => {
      cluster.itemIndex = Math.min(cluster.itemIndex, member.itemIndex);
    },
  }).load(points);

  return index.getClusters(WORLD_BOUNDS, zoom).map(({ geometry, properties }) => {
    const [lon, lat] = geometry.coordinates;
    const firstItem = items[properties.itemIndex];
    if (!('cluster_id' in properties)) {
      return { coordinate: { lat, lon }, count: 1, firstItem, getItems: () => [firstItem] };
    }
    const getItems = (): Item[] =>
      index
        .getLeaves(properties.cluster_id, Infinity)
        .map((leaf) => items[leaf.properties.itemIndex]);
    return { coordinate: { lat, lon }, count: properties.point_count, firstItem, getItems };
  });
}
