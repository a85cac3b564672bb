import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMap } from '@/components/map/app-map';
import { RoundButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePermission } from '@/context/session';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { TripDetail } from '@/types/api';
import type { MapViewHandle } from '@/types/map';
import type { Observable } from '@/utils/observable';

import { interpolatePath } from './path';
import { PlaybackHeader } from './playback-header';
import { ProtectionButton } from './protection-button';
import type { Segment } from './segments';
import { useOffsetListener } from './use-playback';
import { usePlaybackCamera } from './use-playback-camera';
import {
  createVehicleMarker,
  getCoordinate,
  useRouteMarkers,
  useRoutePolylines,
  VEHICLE_MARKER_ID,
} from './use-playback-overlays';

interface PlaybackMapProps {
  trip: TripDetail;
  segments: Segment[];
  offset: Observable<number>;
  panelHeight: number;
}

export function PlaybackMap({ trip, segments, offset, panelHeight }: PlaybackMapProps) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const openScreen = useOpenScreen();
  const canProtect = usePermission('protect_trips');
  const mapRef = useRef<MapViewHandle>(null);
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const padding = { top: useSafeAreaInsets().top + spacing.xxl, bottom: panelHeight + spacing.sm };
  const camera = usePlaybackCamera(trip.path, padding);
  const routeMarkers = useRouteMarkers(trip);
  const polylines = useRoutePolylines(trip.path, segments);

  function getPose(offsetS: number) {
    const point = interpolatePath(trip.path, offsetS);
    const label = formatSpeed(point.speedKmh);
    return { coordinate: getCoordinate(point), heading: point.heading, label };
  }

  // `moveMarker` has no effect until the map has mounted the marker with this pose.
  const vehicleMarker = createVehicleMarker(trip.vehicle.name, getPose(offset.get()));
  useOffsetListener(offset, (offsetS) => {
    const pose = getPose(offsetS);
    mapRef.current?.moveMarker(VEHICLE_MARKER_ID, pose);
    camera.followMarker(pose.coordinate);
  });

  function openAlert(markerId: string): void {
    if (trip.alerts.some(({ id }) => id === markerId)) {
      openScreen('AlertDetail', { alertId: markerId });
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
        onMarkerPress={openAlert}
        onGestureStart={camera.handleGestureStart}
        onViewportChange={camera.handleViewportChange}
        onAvailabilityChange={setIsMapAvailable}
      />
      <PlaybackHeader>
        {canProtect && trip.end !== null && <ProtectionButton trip={trip} />}
        {isMapAvailable && (
          <RoundButton
            variant="floating"
            icon="scan-outline"
            label={t('playback.fitRoute')}
            onPress={camera.fitRoute}
          />
        )}
      </PlaybackHeader>
    </>
  );
}
