import { useTranslation } from 'react-i18next';

import { OptionSheet, type Option, type SheetControlProps } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useSheetSearch } from '@/hooks/use-sheet-search';
import { useVehicles } from '@/hooks/use-vehicles';
import type { VehicleRead } from '@/types/api';
import { joinDetails } from '@/utils/text';

import { ROW_PHOTO_WIDTH, VehiclePhoto } from './vehicle-photo';

function renderPhoto(photoUrl: string | null) {
  return <VehiclePhoto photoUrl={photoUrl} width={ROW_PHOTO_WIDTH} height={sizes.menuTile} />;
}

function buildOption(vehicle: VehicleRead): Option<string | null> {
  return {
    value: vehicle.id,
    label: vehicle.name,
    description: joinDetails(vehicle.plate, vehicle.operator?.name),
    left: renderPhoto(vehicle.photoUrl),
  };
}

interface VehiclePickerSheetProps extends SheetControlProps {
  vehicleId: string | null | undefined;
  /** `vehicle` is null only for the `noneLabel` option. */
  onChange: (vehicle: VehicleRead | null) => void;
  /** Adds a first option that stands for no particular vehicle. */
  noneLabel?: string;
  /** Set if `onChange` sends a request. */
  requiresNetwork?: boolean;
}

/** Searches and pages on the server, so its cost does not depend on the size of the fleet. */
export function VehiclePickerSheet({
  isOpen,
  onClose,
  vehicleId,
  onChange,
  noneLabel,
  requiresNetwork,
}: VehiclePickerSheetProps) {
  const { t } = useTranslation();
  const { search, searchInput, closeSheet } = useSheetSearch(onClose);
  const query = useVehicles({ search }, { enabled: isOpen });
  const vehicles = query.data ?? [];

  const options = vehicles.map(buildOption);
  if (noneLabel && !search) {
    options.unshift({ value: null, label: noneLabel, left: renderPhoto(null) });
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('vehiclePicker.title')}
      options={options}
      requiresNetwork={requiresNetwork}
      value={vehicleId ?? null}
      onChange={(selectedId) => onChange(vehicles.find(({ id }) => id === selectedId) ?? null)}
      search={{
        placeholder: t('vehiclePicker.searchPlaceholder'),
        ...searchInput,
        query,
      }}
    />
  );
}
