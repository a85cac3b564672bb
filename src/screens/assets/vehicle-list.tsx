import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ArchivedPill } from '@/components/assets/archived-pill';
import { VehiclePhoto } from '@/components/vehicles/vehicle-photo';
import { VehicleStatusPill } from '@/components/vehicles/vehicle-status-pill';
import { VEHICLE_STATUS_TONES, VEHICLE_STATUSES } from '@/constants/vehicle-status';
import { useLiveVehicle } from '@/hooks/use-live-vehicle';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { useVehicles } from '@/hooks/use-vehicles';
import type { VehicleQuery } from '@/services/endpoints/vehicles';
import type { VehicleRead } from '@/types/api';
import { formatVehicleLocation } from '@/utils/location';
import { joinDetails } from '@/utils/text';

import { AssetCard } from './asset-card';
import { AssetList } from './asset-list';
import type { FilterGroup } from './filter-sheet';
import { useListControls } from './use-list-controls';

function buildFilterGroups(t: TFunction): FilterGroup<VehicleQuery>[] {
  const statusOptions = VEHICLE_STATUSES.map((status) => ({
    label: t(`labels.vehicleStatus.${status}`),
    params: { status },
    tone: VEHICLE_STATUS_TONES[status],
  }));
  return [
    {
      title: t('assets.filters.status'),
      options: [...statusOptions, { label: t('assets.archived'), params: { archived: true } }],
    },
    {
      title: t('vehicles.operator'),
      options: [
        { label: t('assets.assigned'), params: { hasOperator: true } },
        { label: t('assets.unassigned'), params: { hasOperator: false } },
      ],
    },
    {
      title: t('vehicles.device'),
      options: [
        { label: t('vehicles.withDevice'), params: { hasDevice: true } },
        { label: t('vehicles.withoutDevice'), params: { hasDevice: false } },
      ],
    },
  ];
}

export function VehicleList() {
  const { t } = useTranslation();
  const controls = useListControls<VehicleQuery>();
  const query = useVehicles(controls.params, controls.queryOptions);
  return (
    <AssetList
      kind="vehicles"
      emptyIcon="car-outline"
      query={query}
      controls={controls}
      filterGroups={buildFilterGroups(t)}
      getSearchTexts={({ name, plate, operator }) => [name, plate, operator?.name]}
      renderItem={renderVehicle}
    />
  );
}

function renderVehicle({ item }: { item: VehicleRead }) {
  return <VehicleCard listedVehicle={item} />;
}

function VehicleCard({ listedVehicle }: { listedVehicle: VehicleRead }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const vehicle = useLiveVehicle(listedVehicle);
  return (
    <AssetCard
      title={vehicle.name}
      subtitle={joinDetails(vehicle.plate, vehicle.operator?.name ?? t('assets.unassigned'))}
      left={<VehiclePhoto photoUrl={vehicle.photoUrl} />}
      pill={vehicle.archived ? <ArchivedPill /> : <VehicleStatusPill status={vehicle.status} />}
      footer={{
        icon: 'location-outline',
        text: formatVehicleLocation(vehicle),
        timestamp: vehicle.position?.ts,
      }}
      onPress={() => openScreen('VehicleProfile', { vehicleId: vehicle.id })}
    />
  );
}
