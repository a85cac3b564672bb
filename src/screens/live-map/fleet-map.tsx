import { AppMap, type AppMapProps } from '@/components/map/app-map';
import { usePositionSelector } from '@/hooks/use-positions';
import type { LatestPosition } from '@/types/api';
import type { MapViewport } from '@/types/map';

import type { FleetFilter } from './use-fleet-filter';
import { useFleetMarkers } from './use-fleet-markers';

interface FleetMapProps extends Omit<AppMapProps, 'markers' | 'onMarkerPress'> {
  filter: FleetFilter;
  /** Replaces the fleet's markers with this vehicle's. */
  selectedPosition: LatestPosition | undefined;
  viewport: MapViewport | undefined;
  onVehiclePress: (vehicleId: string) => void;
  onClusterPress: (members: LatestPosition[]) => void;
}

/** The only part of the screen that renders whenever any matching vehicle moves. */
export function FleetMap({
  filter,
  selectedPosition,
  viewport,
  onVehiclePress,
  onClusterPress,
  ...mapProps
}: FleetMapProps) {
  const matches = usePositionSelector((positions) =>
    selectedPosition ? [] : filter.filterPositions(positions),
  );
  const { markers, clustersByMarkerId } = useFleetMarkers(matches, selectedPosition, viewport);

  function handleMarkerPress(markerId: string): void {
    const cluster = clustersByMarkerId.get(markerId);
    if (cluster) onClusterPress(cluster.getItems());
    else onVehiclePress(markerId);
  }

  return <AppMap {...mapProps} markers={markers} onMarkerPress={handleMarkerPress} />;
}
