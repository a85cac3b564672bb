import { useIsFocused } from '@react-navigation/native';

import { ArchiveButton } from '@/components/assets/archive-button';
import { AssetProfile } from '@/components/assets/asset-profile';
import { EngineLockWarning } from '@/components/assets/engine-lock-warning';
import { VehicleDocumentsSection } from '@/components/compliance/vehicle-documents-section';
import { EngineLockedBanner } from '@/components/vehicles/engine-locked-banner';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { useUpdateVehicle, useVehicle } from '@/hooks/use-vehicles';
import type { ScreenProps } from '@/types/navigation';

import { AssignmentSection } from './assignment-section';
import { ShortcutRow } from './shortcut-row';
import { StatusCard } from './status-card';

export function VehicleProfileScreen({ route }: ScreenProps<'VehicleProfile'>) {
  const { vehicleId } = route.params;
  const openScreen = useOpenScreen();
  const query = useVehicle(vehicleId, { enabled: useIsFocused() });
  const updateMutation = useUpdateVehicle();

  return (
    <AssetProfile
      kind="vehicles"
      query={query}
      title={query.data?.name}
      subtitle={query.data?.plate}
      summaryHeight={240}
      onEdit={() => openScreen('VehicleForm', { vehicleId })}
    >
      {(vehicle) => (
        <>
          {vehicle.engineLocked && <EngineLockedBanner />}
          <StatusCard storedVehicle={vehicle} />
          <ShortcutRow vehicle={vehicle} />
          {!vehicle.archived && <AssignmentSection vehicle={vehicle} />}
          <VehicleDocumentsSection vehicle={vehicle} />
          <ArchiveButton
            kind="vehicles"
            name={vehicle.name}
            isArchived={vehicle.archived}
            setArchived={(archived) => updateMutation.mutateAsync({ id: vehicleId, archived })}
            warning={<EngineLockWarning vehicleId={vehicleId} />}
          />
        </>
      )}
    </AssetProfile>
  );
}
