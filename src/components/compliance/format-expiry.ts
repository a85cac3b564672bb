import { i18n } from '@/i18n';
import type { ComplianceItemRead } from '@/types/api';
import { formatDay } from '@/utils/days';

/** "Expires 20 Jan 2027" or "Expired 5 Jan 2027". */
export function formatExpiry({ status, expiresOn }: ComplianceItemRead): string {
  const key = status === 'expired' ? 'compliance.expiredOn' : 'compliance.expiresOn';
  return i18n.t(key, { date: formatDay(expiresOn) });
}
