import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppMap } from '@/components/map/app-map';
import { MapHeader } from '@/components/map/map-header';
import { RoundButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePermission } from '@/context/session';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { useTopInset } from '@/hooks/use-top-inset';
import type { TripDetail } from '@/types/api';
import type { MapViewHandle } from '@/types/map';

import { interpolatePath } from './path';
import { ProtectionButton } from './protection-button';
import type { Segment } from './segments';
import { useOffsetListener, type Playback } from './use-playback';
import { usePlaybackCamera } from './use-playback-camera';
import {
  createVehicleMarker,
  getCoordinate,
  START_MARKER_ID,
  STOP_MARKER_ID,
  useRouteMarkers,
  useRoutePolylines,
  VEHICLE_MARKER_ID,
} from './use-playback-overlays';

interface PlaybackMapProps {
  trip: TripDetail;
  segments: Segment[];
  playback: Playback;
  panelHeight: number;
}

export function PlaybackMap({ trip, segments, playback, panelHeight }: PlaybackMapProps) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const openScreen = useOpenScreen();
  const canProtect = usePermission('protect_trips');
  const mapRef = useRef<MapViewHandle>(null);
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const padding = { top: useTopInset() + spacing.xxl, bottom: panelHeight + spacing.sm };
  const camera = usePlaybackCamera(trip.path, padding);
  const routeMarkers = useRouteMarkers(trip);
  const polylines = useRoutePolylines(trip.path, segments);

  function getPose(offsetS: number) {
    const point = interpolatePath(trip.path, offsetS);
    const label = formatSpeed(point.speedKmh);
    return { coordinate: getCoordinate(point), heading: point.heading, label };
  }

  // `moveMarker` has no effect until the map has mounted the marker with this pose.
  const vehicleMarker = createVehicleMarker(trip.vehicle.name, getPose(playback.offset.get()));
  useOffsetListener(playback.offset, (offsetS) => {
    const pose = getPose(offsetS);
    mapRef.current?.moveMarker(VEHICLE_MARKER_ID, pose);
    camera.followMarker(pose.coordinate);
  });

  function handleMarkerPress(markerId: string): void {
    switch (markerId) {
      case START_MARKER_ID:
        return playback.seekTo(0);
      case STOP_MARKER_ID:
        return playback.seekTo(playback.durationS);
      case VEHICLE_MARKER_ID:
        return playback.isPlaying ? playback.pausePlayback() : playback.startPlayback();
      default:
        return openScreen('AlertDetail', { alertId: markerId });
    }
  }

  return (
    <>
      <AppMap
        ref={mapRef}
        target={camera.target}
        padding={padding}
        markers={[...routeMarkers, vehicleMarker]}
        polylines={polylines}
        onMarkerPress={handleMarkerPress}
        onGestureStart={camera.handleGestureStart}
        onViewportChange={camera.handleViewportChange}
        onAvailabilityChange={setIsMapAvailable}
      />
      <MapHeader>
        {canProtect && trip.end !== null && <ProtectionButton trip={trip} />}
        {isMapAvailable && (
          <RoundButton
            variant="floating"
            icon="scan-outline"
            label={t('playback.fitRoute')}
            onPress={camera.fitRoute}
          />
        )}
      </MapHeader>
    </>
  );
}
