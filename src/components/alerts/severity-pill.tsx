import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import type { Severity } from '@/types/api';

import { SEVERITY_APPEARANCE } from './alert-presentation';

export function SeverityPill({ severity }: { severity: Severity }) {
  const { t } = useTranslation();
  return (
    <Pill tone={SEVERITY_APPEARANCE[severity].tone} label={t(`labels.severity.${severity}`)} />
  );
}
