import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  CardGroup,
  EmptyState,
  IconTile,
  ListRow,
  Spinner,
  showToast,
} from '@/components/ui';
import { EngineLockedBanner } from '@/components/vehicles/engine-locked-banner';
import { useCurrentUser, usePermission } from '@/context/session';
import { useSendCommand } from '@/hooks/use-commands';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { CommandType, VehicleRead } from '@/types/api';
import { getErrorMessage } from '@/utils/error-message';

import { getAvailableCommands, LOCK_SPEED_LIMIT_KMH } from './command-types';
import { LockConfirmationSheet } from './lock-confirmation-sheet';

function NoCommandsState({ vehicle: { id, deviceId } }: { vehicle: VehicleRead }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const canEditAssets = usePermission('edit_assets');
  const action = deviceId
    ? {
        label: t('commands.unavailable.openTracker'),
        onPress: () => openScreen('DeviceProfile', { deviceId }),
      }
    : {
        label: t('commands.unavailable.openVehicle'),
        onPress: () => openScreen('VehicleProfile', { vehicleId: id }),
      };

  return (
    <EmptyState
      compact
      icon="hardware-chip-outline"
      title={t('commands.unavailable.title')}
      message={t(deviceId ? 'commands.unavailable.unsupported' : 'commands.unavailable.noTracker')}
      action={canEditAssets ? action : undefined}
    />
  );
}

export function CommandMenu({ vehicle }: { vehicle: VehicleRead }) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const isOffline = useIsOffline();
  const commands = getAvailableCommands(vehicle.device, useCurrentUser().permissions);
  const mutation = useSendCommand(vehicle.id);
  const [isLockSheetOpen, setIsLockSheetOpen] = useState(false);
  const speedLimit = formatSpeed(LOCK_SPEED_LIMIT_KMH);

  function sendCommand(type: CommandType) {
    mutation.mutate(type, {
      onSuccess() {
        setIsLockSheetOpen(false);
        showToast(t(`commands.types.${type}.queued`), 'info');
        void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      },
      onError() {
        void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
      },
    });
  }

  function selectCommand(type: CommandType) {
    if (type === 'engine_lock') {
      mutation.reset();
      setIsLockSheetOpen(true);
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
    } else {
      sendCommand(type);
    }
  }

  return (
    <>
      {vehicle.engineLocked && <EngineLockedBanner />}
      <CardGroup>
        {commands.map(({ type, icon, tone }) => (
          <ListRow
            key={type}
            title={t(`commands.types.${type}.name`)}
            subtitle={t(`commands.types.${type}.description`, { speedLimit })}
            subtitleLineCount={0}
            left={<IconTile icon={icon} tone={tone} />}
            right={mutation.isPending && mutation.variables === type && <Spinner />}
            disabled={isOffline || mutation.isPending}
            onPress={() => selectCommand(type)}
          />
        ))}
        {commands.length === 0 && <NoCommandsState vehicle={vehicle} />}
      </CardGroup>
      {mutation.isError && !isLockSheetOpen && (
        <Banner
          tone="red"
          message={getErrorMessage(mutation.error)}
          action={{
            label: t('ui.retry'),
            disabled: isOffline,
            onPress: () => selectCommand(mutation.variables),
          }}
        />
      )}
      <LockConfirmationSheet
        isOpen={isLockSheetOpen}
        onClose={() => setIsLockSheetOpen(false)}
        vehicle={vehicle}
        // The button also ignores presses while the sheet closes.
        isSending={mutation.isPending || mutation.isSuccess}
        error={isLockSheetOpen ? mutation.error : null}
        onConfirm={() => sendCommand('engine_lock')}
      />
    </>
  );
}
