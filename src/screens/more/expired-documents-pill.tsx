import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import { useComplianceSummary } from '@/hooks/use-compliance';

export function ExpiredDocumentsPill() {
  const { t } = useTranslation();
  const expiredCount = useComplianceSummary().data?.expiredCount;
  if (!expiredCount) return null;
  const label = t('compliance.expiredCount', { count: expiredCount });
  return <Pill tone="red" label={label} />;
}
