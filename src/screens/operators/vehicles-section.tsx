import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssignRow } from '@/components/assets/assign-row';
import { AssignedVehicleRow } from '@/components/assets/assigned-vehicle-row';
import {
  OPERATOR_SLOTS,
  SLOT_ID_FIELDS,
  useOperatorAssignment,
  type OperatorSlot,
} from '@/components/assets/use-operator-assignment';
import { CardGroup, ConfirmationSheet, IconButton, ListRow, SectionHeader } from '@/components/ui';
import { ROW_PHOTO_WIDTH } from '@/components/vehicles/vehicle-photo';
import { VehiclePickerSheet } from '@/components/vehicles/vehicle-picker-sheet';
import { sizes, spacing } from '@/constants/theme';
import { usePermission } from '@/context/session';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { OperatorContact, OperatorRead, VehicleRead, VehicleSummary } from '@/types/api';
import { joinDetails } from '@/utils/text';

/** A custodian may have hundreds of vehicles, and this list is not virtualized. */
const PAGE_SIZE = 20;

/** `assignee` is about to lose `vehicle`: to `operator`, or to nobody if they are the same. */
interface Unassignment {
  vehicle: VehicleSummary;
  slot: OperatorSlot;
  assignee: OperatorContact;
}

function listAssignments({ id, vehicles }: OperatorRead) {
  return vehicles.flatMap((vehicle) =>
    OPERATOR_SLOTS.filter((slot) => vehicle[SLOT_ID_FIELDS[slot]] === id).map((slot) => ({
      vehicle,
      slot,
    })),
  );
}

export function VehiclesSection({ operator }: { operator: OperatorRead }) {
  const { t } = useTranslation();
  const canEdit = usePermission('edit_assets');
  const isOffline = useIsOffline();
  const { assignOperator, unassignOperator, isPending } = useOperatorAssignment();
  const [openSheet, setOpenSheet] = useState<'picker' | 'confirmation' | null>(null);
  const [unassignment, setUnassignment] = useState<Unassignment>();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const assignments = listAssignments(operator);

  function requestConfirmation(request: Unassignment) {
    setUnassignment(request);
    setOpenSheet('confirmation');
  }

  function selectVehicle(vehicle: VehicleRead | null) {
    if (!vehicle) return;
    const slot = operator.role === 'custodian' ? 'custodian' : 'operator';
    const assignee = vehicle[slot];
    if (assignee && assignee.id !== operator.id) requestConfirmation({ vehicle, slot, assignee });
    else assignOperator(vehicle, slot, operator);
  }

  function renderConfirmation({ vehicle, slot, assignee }: Unassignment) {
    const change = assignee.id === operator.id ? 'unassign' : 'reassign';
    const names = { name: operator.name, vehicle: vehicle.name, previousName: assignee.name };

    function saveChange() {
      setOpenSheet(null);
      if (change === 'unassign') unassignOperator(vehicle, slot, operator);
      else assignOperator(vehicle, slot, operator);
    }

    return (
      <ConfirmationSheet
        isOpen={openSheet === 'confirmation'}
        onClose={() => setOpenSheet(null)}
        icon={change === 'unassign' ? 'unlink' : 'swap-horizontal'}
        title={t(`operators.${change}.title`, names)}
        message={t(`operators.${change}.message`, names)}
        action={{ label: t(`operators.${change}.confirm`), onPress: saveChange }}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('operators.profile.vehicles')} />
      <CardGroup>
        {assignments.slice(0, rowCount).map(({ vehicle, slot }) => (
          <View key={`${vehicle.id}:${slot}`} style={styles.row}>
            <AssignedVehicleRow
              vehicle={vehicle}
              subtitle={joinDetails(vehicle.plate, t(`vehicles.${slot}`))}
              hasChevron={!canEdit}
              style={styles.vehicle}
            />
            {canEdit && (
              <IconButton
                variant="outline"
                icon="close"
                label={t('operators.unassign.label', { vehicle: vehicle.name })}
                size={sizes.touchTarget}
                disabled={isOffline || isPending}
                onPress={() => requestConfirmation({ vehicle, slot, assignee: operator })}
              />
            )}
          </View>
        ))}
        {assignments.length > rowCount && (
          <ListRow
            title={t('operators.profile.showMore')}
            titleTone="brand"
            hasChevron={false}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
        {(canEdit || assignments.length === 0) && (
          <AssignRow
            label={t('operators.profile.assign')}
            readOnly={{ label: t('operators.profile.noVehicles'), icon: 'car-outline' }}
            tileWidth={ROW_PHOTO_WIDTH}
            isPending={isPending}
            onPress={() => setOpenSheet('picker')}
          />
        )}
      </CardGroup>
      <VehiclePickerSheet
        isOpen={openSheet === 'picker'}
        onClose={() => setOpenSheet(null)}
        vehicleId={null}
        requiresNetwork
        onChange={selectVehicle}
      />
      {unassignment && renderConfirmation(unassignment)}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  vehicle: { flex: 1 },
});
