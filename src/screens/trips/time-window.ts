import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

/** Wall-clock times as HH:mm, so they compare as strings. */
export interface TimeWindow {
  start: string;
  end: string;
}

export const WHOLE_DAY: TimeWindow = { start: '00:00', end: '24:00' };

const TIME_PATTERNS = ['H', 'H:mm', 'k', 'k:mm', 'ha', 'h:mma'];
/** No time zone changes its offset on this date, so every time of day exists. */
const REFERENCE_DATE = new Date(2001, 0, 10);

/** Converts "9", "930", "9.30", "09:30" or "9:30 pm" to HH:mm, or returns null. */
export function parseTimeOfDay(text: string): string | null {
  const normalizedText = text.replace(/\s/g, '').replace(/^(\d{1,2})[.,h]?(\d{2})(?!\d)/, '$1:$2');
  const times = TIME_PATTERNS.map((pattern) => parse(normalizedText, pattern, REFERENCE_DATE));
  const time = times.find(isValid);
  return time ? format(time, 'HH:mm') : null;
}
