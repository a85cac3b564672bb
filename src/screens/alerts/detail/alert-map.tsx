import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SEVERITY_APPEARANCE } from '@/components/alerts/alert-presentation';
import { AppMap } from '@/components/map/app-map';
import { createGeofenceOverlays } from '@/components/map/geofence-overlays';
import { MapPlaceholder } from '@/components/map/map-placeholder';
import { createTrailPolylines } from '@/components/map/overlay-styles';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { AlertRead } from '@/types/api';
import type { Coordinate, MapMarker, MapPadding } from '@/types/map';

const ALERT_ZOOM = 14.5;

interface AlertMapProps {
  alert: AlertRead;
  trail: Coordinate[] | undefined;
  padding: Partial<MapPadding>;
}

export function AlertMap({ alert, trail, padding }: AlertMapProps) {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const { formatSpeed, formatTime } = useFormatters();
  const { lat, lon, kind, value, geofence } = alert;

  const target = useMemo(
    () => (lat === null || lon === null ? null : { center: { lat, lon }, zoom: ALERT_ZOOM }),
    [lat, lon],
  );
  const areas = useMemo(
    () => createGeofenceOverlays(geofence ? [geofence] : [], tones),
    [geofence, tones],
  );
  const polylines = useMemo(() => trail && createTrailPolylines(trail), [trail]);

  function buildMarker(coordinate: Coordinate): MapMarker {
    const color = tones[SEVERITY_APPEARANCE[alert.severity].tone].fill;
    return {
      id: alert.id,
      coordinate,
      icon: { kind: 'vehicle', color, heading: alert.heading ?? 0, hasHalo: true },
      label: kind === 'speeding' && value !== null ? formatSpeed(value) : formatTime(alert.ts),
      accessibilityLabel: t('alertDetail.marker', { vehicleName: alert.vehicle.name }),
    };
  }

  if (!target) {
    return (
      <MapPlaceholder tone="grey" icon="location-outline" message={t('alertDetail.noPosition')} />
    );
  }

  return (
    <AppMap
      {...areas}
      target={target}
      padding={padding}
      markers={[buildMarker(target.center)]}
      polylines={polylines}
    />
  );
}
