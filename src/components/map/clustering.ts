import sortBy from 'lodash/sortBy';
import Supercluster from 'supercluster';

import type { Coordinate, MapViewport } from '@/types/map';

import { offsetCoordinate, unprojectFromScreen } from './projection';

/** A few items are grouped only where they would overlap; many need room between clusters. */
const MAX_SPARSE_ITEM_COUNT = 50;
const SPARSE_CLUSTER_RADIUS = 36;
const DENSE_CLUSTER_RADIUS = 60;
const TILE_EXTENT = 256;
/** Items this far outside the viewport are kept, so that a short pan reveals no empty edge. */
const VIEWPORT_MARGIN = 80;
const WORLD_BOUNDS: GeoJSON.BBox = [-180, -90, 180, 90];

export interface Cluster<Item> {
  count: number;
  /**
   * The member with the lowest index. It identifies the cluster from one update to the next, and
   * locates it: unlike centroids, two first items are never closer than the cluster radius.
   */
  firstItem: Item;
  getItems: () => Item[];
}

interface CellProperties {
  cellIndex: number;
  itemCount: number;
}

/** Groups the items near `viewport` into at most `maxCount` clusters; a lone item has `count` 1. */
export function clusterItems<Item extends Coordinate>(
  items: readonly Item[],
  viewport: MapViewport,
  maxCount: number,
): Cluster<Item>[] {
  const visibleItems = selectVisibleItems(items, viewport);
  const isSparse = visibleItems.length <= MAX_SPARSE_ITEM_COUNT;
  let radius = isSparse ? SPARSE_CLUSTER_RADIUS : DENSE_CLUSTER_RADIUS;
  const cells = groupByCell(visibleItems, viewport, radius / 2);
  let clusters = clusterCells(cells, viewport.zoom, radius);
  while (clusters.length > maxCount) {
    radius *= Math.SQRT2;
    clusters = clusterCells(cells, viewport.zoom, radius);
  }
  return clusters;
}

function selectVisibleItems<Item extends Coordinate>(
  items: readonly Item[],
  viewport: MapViewport,
): Item[] {
  const northWest = unprojectFromScreen({ x: -VIEWPORT_MARGIN, y: -VIEWPORT_MARGIN }, viewport);
  const southEast = unprojectFromScreen(
    { x: viewport.width + VIEWPORT_MARGIN, y: viewport.height + VIEWPORT_MARGIN },
    viewport,
  );
  return items.filter(
    ({ lat, lon }) =>
      lat <= northWest.lat && lat >= southEast.lat && lon >= northWest.lon && lon <= southEast.lon,
  );
}

/** Bounds the size of the spatial index by the screen's area instead of the number of items. */
function groupByCell<Item extends Coordinate>(
  items: Item[],
  { center, zoom }: MapViewport,
  cellSize: number,
): Item[][] {
  // A rounded origin keeps the grid in place during a pan.
  const origin = { lat: Math.round(center.lat), lon: 0 };
  const corner = offsetCoordinate(origin, { x: cellSize, y: cellSize }, zoom);
  const cellWidth = corner.lon - origin.lon;
  const cellHeight = origin.lat - corner.lat;
  const columnCount = Math.ceil(360 / cellWidth) + 1;

  const cells = new Map<number, Item[]>();
  for (const item of items) {
    const key = Math.floor(item.lat / cellHeight) * columnCount + Math.floor(item.lon / cellWidth);
    const cell = cells.get(key);
    if (cell) cell.push(item);
    else cells.set(key, [item]);
  }
  return [...cells.values()];
}

function clusterCells<Item extends Coordinate>(
  cells: Item[][],
  zoom: number,
  radius: number,
): Cluster<Item>[] {
  // Items move every second, so the index covers only the current zoom level.
  const zoomLevel = Math.floor(zoom);
  const index = new Supercluster<CellProperties, CellProperties>({
    minZoom: zoomLevel,
    maxZoom: zoomLevel,
    radius: radius / 2 ** (zoom - zoomLevel),
    extent: TILE_EXTENT,
    reduce: (cluster, cell) => {
      cluster.cellIndex = Math.min(cluster.cellIndex, cell.cellIndex);
      cluster.itemCount += cell.itemCount;
    },
  }).load(
    cells.map((cell, cellIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [cell[0].lon, cell[0].lat] },
      properties: { cellIndex, itemCount: cell.length },
    })),
  );

  // A stable order matters: the native map removes and recreates a reordered marker.
  const features = sortBy(index.getClusters(WORLD_BOUNDS, zoomLevel), 'properties.cellIndex');
  return features.map(({ properties }) => ({
    count: properties.itemCount,
    firstItem: cells[properties.cellIndex][0],
    getItems: () =>
      'cluster_id' in properties
        ? index
            .getLeaves(properties.cluster_id, Infinity)
            .flatMap((leaf) => cells[leaf.properties.cellIndex])
        : cells[properties.cellIndex],
  }));
}
