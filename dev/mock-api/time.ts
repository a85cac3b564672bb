import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { subMinutes } from 'date-fns/subMinutes';

export function getPastTimestamp(minuteCount: number): string {
  return subMinutes(Date.now(), minuteCount).toISOString();
}

export function getDayFromToday(dayCount: number): string {
  return formatISO(addDays(Date.now(), dayCount), { representation: 'date' });
}
