import difference from 'lodash/difference';
import union from 'lodash/union';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/assets/choice-field';
import { CardGroup, Field, ListRow, Switch } from '@/components/ui';
import type { CommandType } from '@/types/api';

import { DEVICE_PROTOCOLS, SPEED_UNITS, type DeviceValues } from './device-schema';

/** Lock and unlock share a switch, so that no vehicle can be locked without a way to unlock it. */
const COMMAND_SWITCHES = [
  { key: 'statusRequest', commands: ['status_request'] },
  { key: 'engineControl', commands: ['engine_lock', 'engine_unlock'] },
] as const satisfies { key: string; commands: CommandType[] }[];

/** The protocol, and the fields that depend on it. */
export function ProtocolFields({ control }: { control: Control<DeviceValues> }) {
  const { t } = useTranslation();
  const { field: protocol } = useController({ control, name: 'protocol' });
  const { field: speedUnit } = useController({ control, name: 'speedUnit' });

  return (
    <>
      <ChoiceField
        label={t('devices.protocol')}
        hint={t(`devices.protocols.${protocol.value}.description`)}
        options={DEVICE_PROTOCOLS.map((value) => ({
          value,
          label: t(`devices.protocols.${value}.name`),
        }))}
        value={protocol.value}
        onChange={protocol.onChange}
      />
      {protocol.value === 'osmand' ? (
        <ChoiceField
          label={t('devices.speedUnit')}
          hint={t('devices.form.speedUnitHint')}
          options={SPEED_UNITS.map((value) => ({ value, label: t(`devices.speedUnits.${value}`) }))}
          value={speedUnit.value}
          onChange={speedUnit.onChange}
        />
      ) : (
        <CommandsField control={control} />
      )}
    </>
  );
}

function CommandsField({ control }: { control: Control<DeviceValues> }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'supportedCommands' }).field;

  return (
    <Field label={t('devices.commands.title')}>
      <CardGroup>
        {COMMAND_SWITCHES.map(({ key, commands }) => (
          <ListRow
            key={key}
            title={t(`devices.form.${key}`)}
            subtitle={t(`devices.form.${key}Hint`)}
            subtitleLineCount={2}
            right={
              <Switch
                label={t(`devices.form.${key}`)}
                value={commands.some((command) => value.includes(command))}
                onValueChange={(isEnabled) =>
                  onChange(isEnabled ? union(value, commands).sort() : difference(value, commands))
                }
              />
            }
          />
        ))}
      </CardGroup>
    </Field>
  );
}
