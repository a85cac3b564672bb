import unionBy from 'lodash/unionBy';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type Option, type SheetControlProps } from '@/components/ui';
import { useDevices } from '@/hooks/use-devices';
import { useSheetSearch } from '@/hooks/use-sheet-search';
import type { DeviceRead } from '@/types/api';
import { joinDetails } from '@/utils/text';

interface DevicePickerSheetProps extends SheetControlProps {
  deviceId: string | null;
  onChange: (device: DeviceRead | null) => void;
  onAdd: () => void;
}

/** Lists unassigned devices first. */
export function DevicePickerSheet({
  isOpen,
  onClose,
  deviceId,
  onChange,
  onAdd,
}: DevicePickerSheetProps) {
  const { t } = useTranslation();
  const { search, searchInput, closeSheet } = useSheetSearch(onClose);
  const unassignedQuery = useDevices({ search, assigned: false }, { enabled: isOpen });
  const query = useDevices({ search }, { enabled: isOpen });
  const devices = unionBy(unassignedQuery.data, query.data, 'id');

  const options = devices.map<Option<string | null>>(({ id, model, imei, vehicle }) => ({
    value: id,
    label: model,
    description: joinDetails(imei, vehicle?.name ?? t('assets.unassigned')),
    icon: 'hardware-chip-outline',
    tone: vehicle ? 'grey' : 'green',
  }));
  if (!search) {
    options.unshift({
      value: null,
      label: t('vehicles.assignment.none.device'),
      icon: 'remove',
      tone: 'grey',
    });
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('vehicles.device')}
      options={options}
      value={deviceId}
      requiresNetwork
      onChange={(value) => onChange(devices.find(({ id }) => id === value) ?? null)}
      search={{
        placeholder: t('devices.search'),
        ...searchInput,
        query,
        addAction: { label: t('devices.assignment.addNew'), onPress: onAdd },
      }}
    />
  );
}
