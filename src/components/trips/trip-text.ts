import { i18n } from '@/i18n';
import type { TripRead } from '@/types/api';
import { formatDuration } from '@/utils/duration';
import type { Formatters } from '@/utils/formatters';
import { splitAddress } from '@/utils/location';
import { joinDetails, joinFigures } from '@/utils/text';

/** "12:41 – 13:02", or "12:41 – now" while the trip runs. */
export function formatTripTimes({ start, end }: TripRead, formatters: Formatters): string {
  if (end) return formatters.formatTimeRange(start, end);
  return i18n.t('format.range', { start: formatters.formatTime(start), end: i18n.t('format.now') });
}

/** "Port Lands to The Annex". Within one district it names the streets. */
export function formatTripTitle(trip: TripRead, formatters: Formatters): string {
  if (!trip.startAddress) {
    const end = trip.endAddress;
    return end ? i18n.t('trips.route.to', { end }) : formatTripTimes(trip, formatters);
  }
  const start = splitAddress(trip.startAddress);
  const end = splitAddress(trip.endAddress ?? trip.startAddress);
  if (start.district !== end.district) {
    return i18n.t('trips.route.between', { start: start.district, end: end.district });
  }
  if (start.street !== end.street) {
    return i18n.t('trips.route.between', { start: start.street, end: end.street });
  }
  return i18n.t('trips.route.from', { start: trip.startAddress });
}

/** "Fri 8 Jan · Van 07 · Dev Raman". The day is first, so that long names cannot truncate it. */
export function formatTripSubtitle(trip: TripRead, formatters: Formatters): string {
  const day = formatters.formatDayLabel(formatters.getDay(trip.start));
  return joinDetails(day, trip.vehicle.name, trip.operatorName);
}

/** "7.4 km · 21 min · max 97 km/h". */
export function formatTripFigures(trip: TripRead, formatters: Formatters): string {
  return joinFigures(
    formatters.formatDistance(trip.distanceKm),
    formatDuration(trip.durationS),
    i18n.t('trips.maxSpeed', { speed: formatters.formatSpeed(trip.maxSpeedKmh) }),
  );
}
