import { useTranslation } from 'react-i18next';

import { useAddAction } from '@/components/assets/use-add-action';
import { EmptyState } from '@/components/ui';

interface EmptyReportProps {
  hasVehicles: boolean;
  onChangeRange: () => void;
}

export function EmptyReport({ hasVehicles, onChangeRange }: EmptyReportProps) {
  const { t } = useTranslation();
  const addAction = useAddAction('vehicles');

  if (hasVehicles) {
    const action = { label: t('reports.empty.changeRange'), onPress: onChangeRange };
    return (
      <EmptyState icon="bar-chart-outline" title={t('reports.empty.noActivity')} action={action} />
    );
  }
  return <EmptyState icon="car-outline" title={t('reports.empty.noVehicles')} action={addAction} />;
}
