import { useMemo } from 'react';

import { clusterItems, type Cluster } from '@/components/map/clustering';
import { removeCollidingLabels } from '@/components/map/label-collisions';
import type { AppTheme } from '@/constants/theme';
import { VEHICLE_STATUS_TONES } from '@/constants/vehicle-status';
import { useAppTheme } from '@/hooks/use-app-theme';
import { i18n } from '@/i18n';
import type { LatestPosition } from '@/types/api';
import type { MapMarker, MapViewport } from '@/types/map';

const MAX_MARKER_COUNT = 150;
const CLUSTER_COUNT_STEP = 100;
/** Each animated marker renders on every frame, and below this zoom a move is a few points. */
const MIN_ANIMATED_ZOOM = 13;
const MAX_ANIMATED_MARKER_COUNT = 30;

interface FleetMarkers {
  markers: MapMarker[];
  /** The clusters of two or more vehicles. Any other marker's id is a vehicle id. */
  clustersByMarkerId: Map<string, Cluster<LatestPosition>>;
}

/** Returns the clustered markers in `viewport`, or only the marker of `selectedPosition`. */
export function useFleetMarkers(
  positions: LatestPosition[] | undefined,
  selectedPosition: LatestPosition | undefined,
  viewport: MapViewport | undefined,
): FleetMarkers {
  const { tones } = useAppTheme();

  return useMemo(() => {
    const clustersByMarkerId: FleetMarkers['clustersByMarkerId'] = new Map();
    if (selectedPosition) {
      const marker = createVehicleMarker(selectedPosition, tones, { hasHalo: true });
      return { markers: [{ ...marker, isAnimated: true }], clustersByMarkerId };
    }
    if (!positions || !viewport) {
      return { markers: [], clustersByMarkerId };
    }

    const clusters = clusterItems(positions, viewport, MAX_MARKER_COUNT);
    const isAnimated =
      viewport.zoom >= MIN_ANIMATED_ZOOM && clusters.length <= MAX_ANIMATED_MARKER_COUNT;
    const markers = clusters.map((cluster) => {
      if (cluster.count === 1) {
        const marker = createVehicleMarker(cluster.firstItem, tones, { hasHalo: false });
        return { ...marker, label: cluster.firstItem.name, isAnimated };
      }
      const marker = createClusterMarker(cluster);
      clustersByMarkerId.set(marker.id, cluster);
      return marker;
    });
    return { markers: removeCollidingLabels(markers, viewport), clustersByMarkerId };
  }, [positions, selectedPosition, viewport, tones]);
}

function createVehicleMarker(
  { vehicleId, name, status, lat, lon, heading }: LatestPosition,
  tones: AppTheme['tones'],
  { hasHalo }: { hasHalo: boolean },
): MapMarker {
  return {
    id: vehicleId,
    coordinate: { lat, lon },
    icon: { kind: 'vehicle', color: tones[VEHICLE_STATUS_TONES[status]].fill, heading, hasHalo },
    accessibilityLabel: i18n.t('liveMap.marker', {
      name,
      status: i18n.t(`labels.vehicleStatus.${status}`),
    }),
  };
}

/** A large cluster's exact count changes every second, and each new text needs a new bitmap. */
function formatClusterCount(count: number): string {
  if (count < CLUSTER_COUNT_STEP) return String(count);
  return i18n.t('liveMap.largeCluster', { total: count - (count % CLUSTER_COUNT_STEP) });
}

function createClusterMarker({ count, firstItem }: Cluster<LatestPosition>): MapMarker {
  return {
    id: `cluster-${firstItem.vehicleId}`,
    coordinate: { lat: firstItem.lat, lon: firstItem.lon },
    icon: { kind: 'cluster', text: formatClusterCount(count) },
    accessibilityLabel: i18n.t('liveMap.cluster', { count }),
  };
}
