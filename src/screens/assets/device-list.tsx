import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { DeviceStatusPill } from '@/components/assets/device-status-pill';
import { IconTile } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useDevices } from '@/hooks/use-devices';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { DeviceQuery } from '@/services/endpoints/devices';
import type { DeviceRead } from '@/types/api';
import { joinDetails } from '@/utils/text';

import { AssetCard } from './asset-card';
import { AssetList } from './asset-list';
import { buildAssignmentGroup, type FilterGroup } from './filter-sheet';
import { useListControls } from './use-list-controls';

function buildFilterGroups(t: TFunction): FilterGroup<DeviceQuery>[] {
  return [
    {
      title: t('assets.filters.status'),
      options: [
        { label: t('devices.status.online'), params: { online: true }, tone: 'green' },
        { label: t('devices.status.offline'), params: { online: false }, tone: 'grey' },
        { label: t('assets.archived'), params: { archived: true } },
      ],
    },
    buildAssignmentGroup(t),
  ];
}

export function DeviceList() {
  const { t } = useTranslation();
  const controls = useListControls<DeviceQuery>();
  const query = useDevices(controls.params, controls.queryOptions);
  return (
    <AssetList
      kind="devices"
      emptyIcon="hardware-chip-outline"
      query={query}
      controls={controls}
      filterGroups={buildFilterGroups(t)}
      getSearchTexts={({ imei, model, vehicle }) => [imei, model, vehicle?.name, vehicle?.plate]}
      renderItem={renderDevice}
    />
  );
}

function renderDevice({ item }: { item: DeviceRead }) {
  return <DeviceCard device={item} />;
}

function DeviceCard({ device }: { device: DeviceRead }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { vehicle } = device;
  return (
    <AssetCard
      title={device.model}
      subtitle={device.imei}
      left={<IconTile icon="hardware-chip-outline" size={sizes.touchTarget} />}
      pill={<DeviceStatusPill device={device} />}
      footer={{
        icon: 'car-outline',
        text: vehicle ? joinDetails(vehicle.name, vehicle.plate) : t('assets.unassigned'),
        timestamp: device.lastSeenAt,
      }}
      onPress={() => openScreen('DeviceProfile', { deviceId: device.id })}
    />
  );
}
