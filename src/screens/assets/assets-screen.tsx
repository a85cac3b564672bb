import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssetKind } from '@/components/assets/asset-kind';
import { useAddAction } from '@/components/assets/use-add-action';
import { RoundButton, Screen, SegmentedControl } from '@/components/ui';
import { useAssetSummary } from '@/hooks/use-asset-summary';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { joinDetails } from '@/utils/text';

import { DeviceList } from './device-list';
import { OperatorList } from './operator-list';
import { VehicleList } from './vehicle-list';

const ASSET_KINDS: AssetKind[] = ['vehicles', 'devices', 'operators'];

/** Returns the count of each kind, or only that of `selectedKind` on a narrow screen. */
function useSubtitle(selectedKind: AssetKind): string {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { data: summary } = useAssetSummary();
  if (!summary) return t('assets.subtitle');

  const countLabels = {
    vehicles: t('vehicles.count', { count: summary.vehicleCount }),
    devices: t('devices.count', { count: summary.deviceCount }),
    operators: t('operators.count', { count: summary.operatorCount }),
  };
  return isNarrow ? countLabels[selectedKind] : joinDetails(...Object.values(countLabels));
}

export function AssetsScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<AssetKind>('vehicles');
  const subtitle = useSubtitle(kind);
  const addAction = useAddAction(kind);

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
