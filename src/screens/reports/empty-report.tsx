import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { usePermission } from '@/context/session';
import { useOpenScreen } from '@/hooks/use-open-screen';

interface EmptyReportProps {
  hasVehicles: boolean;
  onChangeRange: () => void;
}

export function EmptyReport({ hasVehicles, onChangeRange }: EmptyReportProps) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const canEdit = usePermission('edit_assets');

  if (hasVehicles) {
    const action = { label: t('reports.empty.changeRange'), onPress: onChangeRange };
    return (
      <EmptyState icon="bar-chart-outline" title={t('reports.empty.noActivity')} action={action} />
    );
  }
  const action = { label: t('reports.empty.addVehicle'), onPress: () => openScreen('VehicleForm') };
  return (
    <EmptyState
      icon="car-outline"
      title={t('reports.empty.noVehicles')}
      action={canEdit ? action : undefined}
    />
  );
}
