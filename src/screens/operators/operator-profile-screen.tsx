import { useTranslation } from 'react-i18next';

import { ArchiveButton } from '@/components/assets/archive-button';
import { AssetProfile } from '@/components/assets/asset-profile';
import { CardGroup, IconTile, ListRow } from '@/components/ui';
import { usePermission } from '@/context/session';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { useOperator, useUpdateOperator } from '@/hooks/use-operators';
import type { ScreenProps } from '@/types/navigation';

import { SummaryCard } from './summary-card';
import { VehiclesSection } from './vehicles-section';

export function OperatorProfileScreen({ route }: ScreenProps<'OperatorProfile'>) {
  const { t } = useTranslation();
  const { operatorId } = route.params;
  const openScreen = useOpenScreen();
  const canViewBehavior = usePermission('view_behavior');
  const query = useOperator(operatorId);
  const updateMutation = useUpdateOperator();

  function setArchived(archived: boolean) {
    return updateMutation.mutateAsync({ id: operatorId, status: archived ? 'inactive' : 'active' });
  }

  return (
    <AssetProfile
      kind="operators"
      query={query}
      title={query.data?.name}
      subtitle={query.data && t(`labels.role.${query.data.role}`)}
      summaryHeight={156}
      onEdit={() => openScreen('OperatorForm', { operatorId })}
    >
      {(operator) => (
        <>
          <SummaryCard operator={operator} />
          <CardGroup>
            <ListRow
              title={t('operators.user')}
              subtitle={
                operator.userName
                  ? t('operators.profile.linkedUser', { name: operator.userName })
                  : t('operators.noUser')
              }
              left={
                <IconTile icon="phone-portrait-outline" tone={operator.userId ? 'brand' : 'grey'} />
              }
            />
            {canViewBehavior && operator.role === 'operator' && (
              <ListRow
                title={t('operators.profile.behavior')}
                subtitle={t('operators.profile.behaviorHint')}
                left={<IconTile icon="speedometer-outline" />}
                onPress={() => openScreen('OperatorBehavior', { operatorId })}
              />
            )}
          </CardGroup>
          {operator.status === 'active' && <VehiclesSection operator={operator} />}
          <ArchiveButton
            kind="operators"
            name={operator.name}
            isArchived={operator.status === 'inactive'}
            setArchived={setArchived}
          />
        </>
      )}
    </AssetProfile>
  );
}
