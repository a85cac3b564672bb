import { useIsFocused } from '@react-navigation/native';

import { ArchiveButton } from '@/components/assets/archive-button';
import { AssetProfile } from '@/components/assets/asset-profile';
import { EngineLockWarning } from '@/components/assets/engine-lock-warning';
import { useDevice, useUpdateDevice } from '@/hooks/use-devices';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { ScreenProps } from '@/types/navigation';

import { ContactCard } from './contact-card';
import { DetailsSection } from './details-section';
import { RejectionsSection } from './rejections-section';
import { SetupSection } from './setup-section';
import { VehicleSection } from './vehicle-section';

export function DeviceProfileScreen({ route }: ScreenProps<'DeviceProfile'>) {
  const { deviceId } = route.params;
  const openScreen = useOpenScreen();
  const query = useDevice(deviceId, { isPolling: useIsFocused() });
  const updateMutation = useUpdateDevice();

  return (
    <AssetProfile
      kind="devices"
      query={query}
      title={query.data?.model}
      subtitle={query.data?.imei}
      summaryHeight={68}
      onEdit={() => openScreen('DeviceForm', { deviceId })}
    >
      {(device) => (
        <>
          <ContactCard device={device} />
          {!device.archived && (
            <>
              <VehicleSection device={device} />
              <SetupSection device={device} />
              <RejectionsSection device={device} />
            </>
          )}
          <DetailsSection device={device} />
          <ArchiveButton
            kind="devices"
            name={device.model}
            isArchived={device.archived}
            setArchived={(archived) => updateMutation.mutateAsync({ id: deviceId, archived })}
            warning={<EngineLockWarning vehicleId={device.vehicleId} />}
          />
        </>
      )}
    </AssetProfile>
  );
}
