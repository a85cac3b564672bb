import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { UNAVAILABLE_NOTE_HEIGHT } from '@/components/map/app-map';
import { FocusedStatusBar } from '@/components/ui';
import { useLiveFleet } from '@/hooks/use-positions';
import { useTopInset } from '@/hooks/use-top-inset';
import { getCachedPositions } from '@/services/position-cache';
import type { LatestPosition } from '@/types/api';
import type { MapViewport } from '@/types/map';
import type { ScreenProps } from '@/types/navigation';

import { FleetHeader, useFleetHeaderHeight } from './fleet-header';
import { FleetMap } from './fleet-map';
import { MAP_BUTTONS_PADDING, MapButtons } from './map-buttons';
import { SnapshotHeader } from './snapshot/snapshot-header';
import { SnapshotPanel } from './snapshot/snapshot-panel';
import { useFleetFilter } from './use-fleet-filter';
import { useFleetCamera, useFollowCamera } from './use-live-camera';
import { useGeofenceLayer, useTrailPolylines } from './use-live-overlays';
import { useVehicleSelection } from './use-vehicle-selection';
import { COLLAPSED_LIST_HEIGHT, LIST_SNAP_INDEXES, VehicleListPanel } from './vehicle-list-panel';

/** Vehicles that still share a cluster at this zoom are listed instead of zoomed to. */
const MAX_CLUSTER_ZOOM = 18;

export function LiveMapScreen({ route }: ScreenProps<'LiveMap'>) {
  const { vehicleId, focusSearch = false } = route.params ?? {};
  const queryClient = useQueryClient();
  const topInset = useTopInset();
  const headerHeight = useFleetHeaderHeight();
  const [viewport, setViewport] = useState<MapViewport>();
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const [listSnapIndex, setListSnapIndex] = useState(LIST_SNAP_INDEXES.collapsed);
  const [snapshotHeight, setSnapshotHeight] = useState(0);

  const fleetQuery = useLiveFleet();
  const filter = useFleetFilter();
  const selection = useVehicleSelection(vehicleId);
  const fleetCamera = useFleetCamera();
  const followCamera = useFollowCamera(selection.position, viewport?.zoom);
  const geofenceLayer = useGeofenceLayer();
  const polylines = useTrailPolylines(selection.query.data?.trail, selection.position);
  const fleetPadding = {
    top: headerHeight,
    right: MAP_BUTTONS_PADDING,
    bottom: COLLAPSED_LIST_HEIGHT,
    left: 0,
  };

  const openSnapshot = useLatestCallback((id: string) => {
    if (viewport) fleetCamera.saveViewport(viewport, fleetPadding);
    selection.selectVehicle(id);
  });

  function openCluster(members: LatestPosition[]): void {
    if (viewport && Math.round(viewport.zoom) < MAX_CLUSTER_ZOOM) {
      fleetCamera.fitCoordinates(members, MAX_CLUSTER_ZOOM);
    } else {
      filter.setVehicleIds(new Set(members.map((member) => member.vehicleId)));
      setListSnapIndex(LIST_SNAP_INDEXES.half);
    }
  }

  function fitMatchingVehicles(): void {
    fleetCamera.fitCoordinates(filter.filterPositions(getCachedPositions(queryClient)));
    if (isMapAvailable) setListSnapIndex(LIST_SNAP_INDEXES.collapsed);
  }

  function handleAvailabilityChange(isAvailable: boolean): void {
    if (isAvailable === isMapAvailable) return;
    setIsMapAvailable(isAvailable);
    setListSnapIndex(isAvailable ? LIST_SNAP_INDEXES.collapsed : LIST_SNAP_INDEXES.expanded);
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar />
      <FleetMap
        filter={filter}
        selectedPosition={selection.position}
        viewport={viewport}
        target={followCamera.target ?? fleetCamera.target}
        padding={vehicleId ? { top: topInset, bottom: snapshotHeight } : fleetPadding}
        polylines={polylines}
        {...geofenceLayer.overlays}
        onPress={() => Keyboard.dismiss()}
        onVehiclePress={selection.position ? followCamera.resumeFollowing : openSnapshot}
        onClusterPress={openCluster}
        onGestureStart={followCamera.stopFollowing}
        onViewportChange={setViewport}
        onAvailabilityChange={handleAvailabilityChange}
      />
      {vehicleId ? (
        <>
          <SnapshotHeader
            followCamera={selection.position && isMapAvailable ? followCamera : undefined}
            onBack={selection.clearSelection}
          />
          <SnapshotPanel selection={selection} onHeightChange={setSnapshotHeight} />
        </>
      ) : (
        <>
          <FleetHeader
            filter={filter}
            shouldFocusSearch={focusSearch}
            onSearchFocus={() => setListSnapIndex(LIST_SNAP_INDEXES.expanded)}
            onSearchSubmit={fitMatchingVehicles}
          />
          {isMapAvailable && Boolean(fleetQuery.data) && (
            <MapButtons geofenceLayer={geofenceLayer} onFitAll={fitMatchingVehicles} />
          )}
          <VehicleListPanel
            query={fleetQuery}
            filter={filter}
            snapIndex={listSnapIndex}
            topInset={headerHeight + (isMapAvailable ? 0 : UNAVAILABLE_NOTE_HEIGHT)}
            onSnapIndexChange={setListSnapIndex}
            onSelect={openSnapshot}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
