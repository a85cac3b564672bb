import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssetKind } from '@/components/assets/asset-kind';
import { RoundButton, Screen, SegmentedControl } from '@/components/ui';
import { useAssetSummary } from '@/hooks/use-asset-summary';
import { joinDetails } from '@/utils/text';

import { DeviceList } from './device-list';
import { OperatorList } from './operator-list';
import { useAddAction } from './use-add-action';
import { VehicleList } from './vehicle-list';

const ASSET_KINDS: AssetKind[] = ['vehicles', 'devices', 'operators'];

export function AssetsScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<AssetKind>('vehicles');
  const { data: summary } = useAssetSummary();
  const addAction = useAddAction(kind);

  const subtitle = summary
    ? joinDetails(
        t('vehicles.count', { count: summary.vehicleCount }),
        t('devices.count', { count: summary.deviceCount }),
        t('operators.count', { count: summary.operatorCount }),
      )
    : t('assets.subtitle');

  return (
    <Screen
      title={t('assets.title')}
      subtitle={subtitle}
      actions={addAction && <RoundButton {...addAction} />}
      accessory={
        <SegmentedControl
          variant="header"
          options={ASSET_KINDS.map((value) => ({ value, label: t(`assets.tabs.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      }
    >
      {kind === 'vehicles' && <VehicleList />}
      {kind === 'devices' && <DeviceList />}
      {kind === 'operators' && <OperatorList />}
    </Screen>
  );
}
