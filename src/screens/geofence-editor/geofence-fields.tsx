import union from 'lodash/union';
import without from 'lodash/without';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, Field, FormTextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import type { GeofenceEvent, GeofenceType } from '@/types/api';

import { TypeSelector } from './type-selector';
import { DEFAULT_EVENTS_BY_TYPE, type GeofenceFormProps } from './use-geofence-form';

const BOUNDARY_EVENTS: GeofenceEvent[] = ['enter', 'exit'];

/** Only a speed-limit geofence has the `speeding` event. */
function adaptEventsToType(events: GeofenceEvent[], type: GeofenceType): GeofenceEvent[] {
  return type === 'speed' ? union(events, ['speeding']) : without(events, 'speeding');
}

interface GeofenceFieldsProps extends GeofenceFormProps {
  isNew: boolean;
  onRadiusTyped: () => void;
}

export function GeofenceFields({ form, unitInputs, isNew, onRadiusTyped }: GeofenceFieldsProps) {
  const { control } = form;
  const { t } = useTranslation();
  const [hasDefaultEvents, setHasDefaultEvents] = useState(isNew);
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { value: events, onChange: setEvents } = useController({ control, name: 'notifyOn' }).field;
  const hasRadius = useWatch({ control, name: 'shape' }) === 'circle';
  const hasSpeedLimit = type === 'speed';

  function selectType(nextType: GeofenceType) {
    setType(nextType);
    setEvents(
      hasDefaultEvents ? DEFAULT_EVENTS_BY_TYPE[nextType] : adaptEventsToType(events, nextType),
    );
  }

  function toggleEvent(event: GeofenceEvent) {
    setHasDefaultEvents(false);
    setEvents(xor(events, [event]).sort());
  }

  return (
    <>
      <View style={styles.textFields}>
        <FormTextField
          control={control}
          name="name"
          label={t('geofenceEditor.name')}
          placeholder={t('geofenceEditor.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
          style={hasRadius && hasSpeedLimit ? styles.fullWidthField : styles.nameField}
        />
        {hasRadius && (
          <FormTextField
            control={control}
            name="radiusM"
            label={t('geofenceEditor.radius')}
            suffix={unitInputs.radius.unitLabel}
            inputMode="decimal"
            returnKeyType="done"
            onEndEditing={onRadiusTyped}
            style={styles.numberField}
          />
        )}
        {hasSpeedLimit && (
          <FormTextField
            control={control}
            name="speedLimitKmh"
            label={t('geofenceEditor.speedLimit')}
            suffix={unitInputs.speedLimit.unitLabel}
            inputMode="decimal"
            returnKeyType="done"
            style={styles.numberField}
          />
        )}
      </View>
      <TypeSelector value={type} onChange={selectType} />
      <Field
        label={t('geofenceEditor.notifyOn')}
        hint={events.length === 0 ? t('geofenceEditor.noEvents') : undefined}
      >
        <ChipRow wrap>
          {adaptEventsToType(BOUNDARY_EVENTS, type).map((event) => (
            <Chip
              key={event}
              role="checkbox"
              label={t(`geofenceEditor.events.${event}`)}
              selected={events.includes(event)}
              onPress={() => toggleEvent(event)}
            />
          ))}
        </ChipRow>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  textFields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fullWidthField: { width: '100%' },
  nameField: { flex: 2 },
  numberField: { flex: 1, minWidth: 116 },
});
