import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/context/services';
import { makeStyles } from '@/hooks/use-app-theme';
import type {
  MapCamera,
  MapOverlays,
  MapPadding,
  MapSize,
  MapViewport,
  MapViewProps,
} from '@/types/map';

import type { CameraTarget } from './camera';
import { MapPlaceholder } from './map-placeholder';
import { useMapLoadStatus } from './use-map-load-status';
import { useTargetCamera } from './use-target-camera';

/** The space below `padding.top` that the "Map unavailable" note takes. */
export const UNAVAILABLE_NOTE_HEIGHT = 64;

const NO_OVERLAYS: never[] = [];
const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export interface AppMapProps
  extends Partial<MapOverlays>, Pick<MapViewProps, 'ref' | 'onPress' | 'onMarkerPress'> {
  /** The camera moves whenever this is a new object, so memoize it. `null` shows no map yet. */
  target: CameraTarget | null;
  padding?: Partial<MapPadding>;
  onGestureStart?: () => void;
  /** Called when the camera stops or the map is resized. */
  onViewportChange?: (viewport: MapViewport) => void;
  onAvailabilityChange?: (isAvailable: boolean) => void;
}

/** The map that screens use. It fills its parent and shows a note if the map fails to load. */
export function AppMap({
  target,
  padding: partialPadding,
  markers = NO_OVERLAYS,
  polylines = NO_OVERLAYS,
  circles = NO_OVERLAYS,
  polygons = NO_OVERLAYS,
  onMarkerPress,
  onGestureStart,
  onViewportChange,
  onAvailabilityChange,
  ...mapViewProps
}: AppMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices();
  const padding = { ...NO_PADDING, ...partialPadding };
  const { size, handleLayout } = useMapSize();
  const { camera, releaseTarget } = useTargetCamera(target, size, padding);
  const { isUnavailable, ...loadStatus } = useMapLoadStatus(camera !== null);
  const [idleCamera, setIdleCamera] = useState<MapCamera>();
  // A stable handler keeps unchanged markers from rendering again.
  const handleMarkerPress = useLatestCallback((markerId: string) => onMarkerPress?.(markerId));

  const visibleCamera = idleCamera ?? camera;
  const reportViewport = useEffectEvent((viewport: MapViewport) => onViewportChange?.(viewport));
  useEffect(() => {
    if (visibleCamera) {
      reportViewport({ center: visibleCamera.center, zoom: visibleCamera.zoom, ...size });
    }
  }, [visibleCamera, size]);

  const reportAvailability = useEffectEvent((value: boolean) => onAvailabilityChange?.(value));
  useEffect(() => {
    reportAvailability(!isUnavailable);
  }, [isUnavailable]);

  const drawablePolylines = useMemo(
    () => polylines.filter(({ coordinates }) => coordinates.length >= 2),
    [polylines],
  );
  const drawablePolygons = useMemo(
    () => polygons.filter(({ vertices }) => vertices.length >= 3),
    [polygons],
  );

  return (
    <View style={styles.land} onLayout={handleLayout}>
      <View aria-hidden={isUnavailable} style={styles.land}>
        {camera && (
          <MapView
            key={loadStatus.attemptCount}
            {...mapViewProps}
            camera={camera}
            size={size}
            padding={padding}
            markers={markers}
            polylines={drawablePolylines}
            circles={circles}
            polygons={drawablePolygons}
            onMarkerPress={onMarkerPress && handleMarkerPress}
            onGestureStart={() => {
              releaseTarget();
              onGestureStart?.();
            }}
            onCameraIdle={setIdleCamera}
            onLoad={loadStatus.handleLoad}
            onError={loadStatus.handleError}
          />
        )}
      </View>
      {isUnavailable && (
        <MapPlaceholder
          headerHeight={padding.top}
          icon="map-outline"
          message={t('map.unavailable')}
          action={{ label: t('map.reload'), onPress: loadStatus.retryLoad }}
        />
      )}
    </View>
  );
}

/** Starts from the window's size, so that the map begins to load before its first layout. */
function useMapSize(): { size: MapSize; handleLayout: (event: LayoutChangeEvent) => void } {
  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width, height: window.height });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden tab is laid out with no size.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return { size, handleLayout };
}

const useStyles = makeStyles(({ mapColors }) => ({
  land: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: mapColors.land },
}));
