import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import type { OperatorStatus } from '@/types/api';

export function OperatorStatusPill({ status }: { status: OperatorStatus }) {
  const { t } = useTranslation();
  return (
    <Pill
      hasDot
      tone={status === 'active' ? 'green' : 'grey'}
      label={t(`operators.status.${status}`)}
    />
  );
}
