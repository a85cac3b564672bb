import type { TFunction } from 'i18next';
import { z } from 'zod';

import { COMPLIANCE_KINDS } from '@/constants/compliance';

export function createRenewalSchema(t: TFunction) {
  return z.object({ expiresOn: z.iso.date(t('compliance.form.dateRequired')) });
}

export function createDocumentSchema(t: TFunction) {
  return createRenewalSchema(t).extend({
    vehicleId: z.string().min(1, t('compliance.form.vehicleRequired')),
    kind: z.enum(COMPLIANCE_KINDS),
  });
}
