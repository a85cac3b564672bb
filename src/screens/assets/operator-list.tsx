import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { OperatorStatusPill } from '@/components/assets/operator-status-pill';
import { Avatar } from '@/components/ui';
import { OPERATOR_ROLES } from '@/constants/roles';
import { sizes } from '@/constants/theme';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { useOperators } from '@/hooks/use-operators';
import type { OperatorQuery } from '@/services/endpoints/operators';
import type { OperatorRead } from '@/types/api';
import { joinDetails, preventWrapping } from '@/utils/text';

import { AssetCard } from './asset-card';
import { AssetList } from './asset-list';
import { buildAssignmentGroup, type FilterGroup } from './filter-sheet';
import { useListControls } from './use-list-controls';

function buildFilterGroups(t: TFunction): FilterGroup<OperatorQuery>[] {
  return [
    {
      title: t('assets.filters.status'),
      options: [
        { label: t('operators.status.active'), params: { status: 'active' }, tone: 'green' },
        { label: t('operators.status.inactive'), params: { status: 'inactive' }, tone: 'grey' },
      ],
    },
    {
      title: t('operators.role'),
      options: OPERATOR_ROLES.map((role) => ({
        label: t(`labels.role.${role}`),
        params: { role },
      })),
    },
    buildAssignmentGroup(t),
  ];
}

export function OperatorList() {
  const { t } = useTranslation();
  const controls = useListControls<OperatorQuery>();
  const query = useOperators(controls.params, controls.queryOptions);
  return (
    <AssetList
      kind="operators"
      emptyIcon="people-outline"
      query={query}
      controls={controls}
      filterGroups={buildFilterGroups(t)}
      getSearchTexts={({ name, phone }) => [name, phone]}
      renderItem={renderOperator}
    />
  );
}

function renderOperator({ item }: { item: OperatorRead }) {
  return <OperatorCard operator={item} />;
}

function OperatorCard({ operator }: { operator: OperatorRead }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const count = operator.vehicleIds.length;
  const vehicleNames = joinDetails(
    count > 1 && t('vehicles.count', { count }),
    ...operator.vehicles.map(({ name }) => name),
  );
  return (
    <AssetCard
      title={operator.name}
      subtitle={joinDetails(
        t(`labels.role.${operator.role}`),
        preventWrapping(operator.phone ?? ''),
      )}
      left={<Avatar name={operator.name} size={sizes.touchTarget} />}
      pill={<OperatorStatusPill status={operator.status} />}
      footer={{ icon: 'car-outline', text: vehicleNames || t('assets.unassigned') }}
      onPress={() => openScreen('OperatorProfile', { operatorId: operator.id })}
    />
  );
}
