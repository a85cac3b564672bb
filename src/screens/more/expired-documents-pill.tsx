import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import { useComplianceSummary } from '@/hooks/use-compliance';
import { formatNumber } from '@/utils/numbers';

export function ExpiredDocumentsPill() {
  const { t } = useTranslation();
  const expiredCount = useComplianceSummary().data?.expiredCount;
  if (!expiredCount) return null;
  const label = t('compliance.expiredCount', { formattedCount: formatNumber(expiredCount) });
  return <Pill tone="red" label={label} />;
}
