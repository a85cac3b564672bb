import { i18n } from '@/i18n';
import type { LatestPosition, VehicleRead } from '@/types/api';

import type { Instant } from './days';
import { formatRelativeTime } from './duration';
import { joinDetails } from './text';

const COORDINATE_DECIMALS = 4;

interface Location {
  address?: string | null;
  geofenceName?: string | null;
  lat?: number | null;
  lon?: number | null;
}

/** The address, else the geofence name, else the coordinates. */
export function formatLocation(location: Location | null | undefined): string {
  const { address, geofenceName, lat, lon } = location ?? {};
  if (address) return address;
  if (geofenceName) return geofenceName;
  if (typeof lat !== 'number' || typeof lon !== 'number') return i18n.t('format.noPosition');
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lon.toFixed(COORDINATE_DECIMALS)}`;
}

/** The nearest compass point to `heading`, in degrees clockwise from north: "NNW". */
export function formatCompassPoint(heading: number): string {
  const points = i18n.t('format.compassPoints', { returnObjects: true });
  return points[Math.round((heading / 360) * points.length) % points.length];
}

/** The vehicle's location, or the reason why it has none. */
export function formatVehicleLocation({ position, deviceId }: VehicleRead): string {
  return position || deviceId ? formatLocation(position) : i18n.t('labels.noTracker');
}

/** An address is "Street, District" or "Street". */
export function splitAddress(address: string): { street: string; district: string } {
  const [street, district = street] = address.split(', ');
  return { street, district };
}

/** "Updated 4 s ago · 11 satellites". */
export function formatFixDetails({ ts, satellites }: LatestPosition, now: Instant): string {
  return joinDetails(
    i18n.t('snapshot.updated', { time: formatRelativeTime(ts, now) }),
    satellites !== null && i18n.t('snapshot.satellites', { count: satellites }),
  );
}
