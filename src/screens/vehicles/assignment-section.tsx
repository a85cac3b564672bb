import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssignRow } from '@/components/assets/assign-row';
import { useDeviceAssignment } from '@/components/assets/use-device-assignment';
import {
  OPERATOR_SLOTS,
  useOperatorAssignment,
  type OperatorSlot,
} from '@/components/assets/use-operator-assignment';
import { CardGroup, DividedRows, IconTile, ListRow, SectionHeader, Sheet } from '@/components/ui';
import { usePermission } from '@/context/session';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { OperatorContact, VehicleRead } from '@/types/api';

import { ContactRow } from './contact-row';
import { DevicePickerSheet } from './device-picker-sheet';
import { OperatorPickerSheet } from './operator-picker-sheet';

const SLOTS = [...OPERATOR_SLOTS, 'device'] as const;
const SLOT_ICONS = {
  operator: 'person-outline',
  custodian: 'shield-checkmark-outline',
  device: 'hardware-chip-outline',
} as const;

type Slot = (typeof SLOTS)[number];

export function AssignmentSection({ vehicle }: { vehicle: VehicleRead }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const canEdit = usePermission('edit_assets');
  const isOffline = useIsOffline();
  const deviceAssignment = useDeviceAssignment();
  const operatorAssignment = useOperatorAssignment();
  const [openSheet, setOpenSheet] = useState<Slot | 'slots' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const { operator, custodian, device } = vehicle;
  const nameBySlot = {
    operator: operator?.name,
    custodian: custodian?.name,
    device: device?.model,
  };
  const changeLink = {
    label: t('assets.change'),
    accessibilityLabel: t('vehicles.assignment.change'),
    disabled: isOffline || deviceAssignment.isPending || operatorAssignment.isPending,
    onPress: () => setOpenSheet('slots'),
  };

  function changeOperator(slot: OperatorSlot, selected: OperatorContact | null) {
    const current = vehicle[slot];
    if (selected) operatorAssignment.assignOperator(vehicle, slot, selected);
    else if (current) operatorAssignment.unassignOperator(vehicle, slot, current);
  }

  function renderEmptySlot(slot: Slot, isPending: boolean) {
    return (
      <AssignRow
        label={t(`vehicles.assignment.assign.${slot}`)}
        readOnly={{ label: t(`vehicles.assignment.none.${slot}`), icon: SLOT_ICONS[slot] }}
        isPending={isPending}
        onPress={() => setOpenSheet(slot)}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('vehicles.assignment.title')}
        link={canEdit ? changeLink : undefined}
      />
      <CardGroup>
        {operator ? (
          <ContactRow contact={operator} slot="operator" />
        ) : (
          renderEmptySlot('operator', operatorAssignment.isPending)
        )}
        {custodian && <ContactRow contact={custodian} slot="custodian" />}
        {device ? (
          <ListRow
            title={device.model}
            subtitle={t('devices.imeiValue', { imei: device.imei })}
            left={<IconTile icon={SLOT_ICONS.device} />}
            onPress={() => openScreen('DeviceProfile', { deviceId: device.id })}
          />
        ) : (
          renderEmptySlot('device', deviceAssignment.isPending)
        )}
      </CardGroup>

      <Sheet
        isOpen={openSheet === 'slots'}
        onClose={closeSheet}
        title={t('vehicles.assignment.change')}
      >
        <DividedRows>
          {SLOTS.map((slot) => (
            <ListRow
              key={slot}
              title={t(`vehicles.${slot}`)}
              subtitle={nameBySlot[slot] ?? t('assets.unassigned')}
              left={<IconTile icon={SLOT_ICONS[slot]} />}
              disabled={isOffline}
              onPress={() => setOpenSheet(slot)}
            />
          ))}
        </DividedRows>
      </Sheet>
      {OPERATOR_SLOTS.map((slot) => (
        <OperatorPickerSheet
          key={slot}
          isOpen={openSheet === slot}
          onClose={closeSheet}
          slot={slot}
          operatorId={vehicle[slot]?.id ?? null}
          onChange={(selected) => changeOperator(slot, selected)}
          onAdd={() => openScreen('OperatorForm', { vehicleId: vehicle.id, role: slot })}
        />
      ))}
      <DevicePickerSheet
        isOpen={openSheet === 'device'}
        onClose={closeSheet}
        deviceId={vehicle.deviceId}
        onChange={(selected) => deviceAssignment.assignDevice({ vehicle, device: selected })}
        onAdd={() => openScreen('DeviceForm', { vehicleId: vehicle.id })}
      />
      {deviceAssignment.confirmationSheet}
    </>
  );
}
