import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import { COMPLIANCE_STATUS_TONES } from '@/constants/compliance';
import type { ComplianceItemRead } from '@/types/api';
import { joinDetails } from '@/utils/text';

export function DocumentStatusPill({
  item: { status, daysUntilExpiry },
}: {
  item: ComplianceItemRead;
}) {
  const { t } = useTranslation();
  const tone = COMPLIANCE_STATUS_TONES[status];
  const statusLabel = t(`compliance.statuses.${status}`);
  if (status === 'valid') return <Pill tone={tone} label={statusLabel} />;

  const labelKey = status === 'expired' ? 'compliance.expiredDaysAgo' : 'compliance.dueInDays';
  const label = t(labelKey, { count: Math.abs(daysUntilExpiry) });
  return <Pill tone={tone} label={label} accessibilityLabel={joinDetails(statusLabel, label)} />;
}
