import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SEVERITY_APPEARANCE } from '@/components/alerts/alert-presentation';
import { createTrailPolylines } from '@/components/map/overlay-styles';
import { lightTheme } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { AlertRead, TripDetail } from '@/types/api';
import type { Coordinate, MapMarker, MapPolyline, MarkerPose } from '@/types/map';
import { formatAlertTitle } from '@/utils/alert-text';
import type { Formatters } from '@/utils/formatters';

import type { Segment } from './segments';

export const START_MARKER_ID = 'start';
export const STOP_MARKER_ID = 'stop';
export const VEHICLE_MARKER_ID = 'vehicle';

// Markers have white text and rings on the light and the dark map alike.
const { colors, tones } = lightTheme;

/** Drops a path point's other fields, which would be copied to the native map. */
export function getCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat, lon };
}

export function createVehicleMarker(
  name: string,
  { heading, ...pose }: Required<MarkerPose>,
): MapMarker {
  return {
    id: VEHICLE_MARKER_ID,
    icon: { kind: 'vehicle', color: tones.green.fill, heading, hasHalo: true },
    accessibilityLabel: name,
    ...pose,
  };
}

function createAlertMarkers(alerts: AlertRead[], formatters: Formatters): MapMarker[] {
  return alerts.flatMap((alert) => {
    const { id, lat, lon, severity } = alert;
    if (lat === null || lon === null) return [];
    return {
      id,
      coordinate: { lat, lon },
      icon: { kind: 'badge', color: tones[SEVERITY_APPEARANCE[severity].tone].text, text: '!' },
      accessibilityLabel: formatAlertTitle(alert, formatters),
    };
  });
}

/** An alert's marker has the id of the alert. */
export function useRouteMarkers(trip: TripDetail): MapMarker[] {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return useMemo(() => {
    const startMarker: MapMarker = {
      id: START_MARKER_ID,
      coordinate: trip.startPos,
      icon: { kind: 'badge', color: tones.green.text, text: t('playback.markers.startBadge') },
      accessibilityLabel: t('playback.markers.start'),
    };
    const stopMarker: MapMarker = {
      id: STOP_MARKER_ID,
      coordinate: trip.endPos,
      icon: { kind: 'badge', color: colors.text, text: t('playback.markers.stopBadge') },
      accessibilityLabel: t('playback.markers.stop'),
    };
    const endMarkers = trip.end ? [startMarker, stopMarker] : [startMarker];
    return [...createAlertMarkers(trip.alerts, formatters), ...endMarkers];
  }, [trip, formatters, t]);
}

/** One casing for the whole path, below one colored line per segment. */
export function useRoutePolylines(path: Coordinate[], segments: Segment[]): MapPolyline[] {
  return useMemo(() => {
    const [casing, { width }] = createTrailPolylines(path.map(getCoordinate));
    const lines = segments.map(({ points, tone }, index) => ({
      id: `segment-${index}`,
      coordinates: points.map(getCoordinate),
      color: tones[tone].fill,
      width,
    }));
    return [casing, ...lines];
  }, [path, segments]);
}
