import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { ComplianceItemRead, ComplianceStatus } from '@/types/api';

import { createMockStore } from '../store';
import { getDayFromToday } from '../time';

const DUE_SOON_DAY_COUNT = 30;

function getStatus(daysUntilExpiry: number): ComplianceStatus {
  if (daysUntilExpiry < 0) return 'expired';
  return daysUntilExpiry <= DUE_SOON_DAY_COUNT ? 'due_soon' : 'valid';
}

/** `status` and `daysUntilExpiry` are derived from `expiresOn`. */
export function buildComplianceItem(
  fields: Partial<ComplianceItemRead> & { expiresOn: string },
): ComplianceItemRead {
  const daysUntilExpiry = differenceInCalendarDays(parseISO(fields.expiresOn), Date.now());
  return {
    id: 'document-1',
    vehicleId: 'vehicle-1',
    vehicleName: 'Van 07',
    kind: 'insurance',
    ...fields,
    status: getStatus(daysUntilExpiry),
    daysUntilExpiry,
  };
}

export const mockComplianceItems = createMockStore(() => [
  buildComplianceItem({ expiresOn: getDayFromToday(12) }),
  buildComplianceItem({ id: 'document-2', kind: 'registration', expiresOn: getDayFromToday(265) }),
  buildComplianceItem({
    id: 'document-3',
    vehicleId: 'vehicle-3',
    vehicleName: 'Pickup 03',
    kind: 'inspection',
    expiresOn: getDayFromToday(-3),
  }),
]);
