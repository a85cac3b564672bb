import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '@/components/ui';

export function NoAssignmentCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        compact
        icon="car-outline"
        title={t('dashboard.vehicles.unassigned')}
        message={t('dashboard.vehicles.unassignedMessage')}
      />
    </Card>
  );
}
