import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import isEqual from 'lodash/isEqual';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import {
  Button,
  Chip,
  ChipRow,
  FormTextField,
  Sheet,
  type SheetControlProps,
} from '@/components/ui';
import { spacing } from '@/constants/theme';

import { parseTimeOfDay, WHOLE_DAY, type TimeWindow } from './time-window';

const PRESETS = [
  { name: 'night', start: WHOLE_DAY.start, end: '06:00' },
  { name: 'morning', start: '06:00', end: '12:00' },
  { name: 'afternoon', start: '12:00', end: '18:00' },
  { name: 'evening', start: '18:00', end: WHOLE_DAY.end },
] as const;
const FIELD_NAMES = ['start', 'end'] as const;

function createTimeWindowSchema(t: TFunction) {
  const time = z
    .string()
    .trim()
    .transform((text) => parseTimeOfDay(text || WHOLE_DAY.start))
    .pipe(z.string(t('trips.window.invalidTime')));
  return z
    .object({
      start: time,
      end: time.transform((end) => (end === WHOLE_DAY.start ? WHOLE_DAY.end : end)),
    })
    .refine(({ start, end }) => start < end, {
      path: ['end'],
      error: t('trips.window.invalidOrder'),
    });
}

interface TimeWindowProps {
  /** Null stands for the whole day. */
  value: TimeWindow | null;
  onChange: (timeWindow: TimeWindow | null) => void;
}

function TimeWindowForm({ value, onChange }: TimeWindowProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createTimeWindowSchema(t)),
    defaultValues: value ?? { start: '', end: '' },
  });
  const submitForm = form.handleSubmit((timeWindow) =>
    onChange(isEqual(timeWindow, WHOLE_DAY) ? null : timeWindow),
  );

  return (
    <>
      <ChipRow wrap>
        <Chip
          role="radio"
          label={t('trips.window.allDay')}
          selected={!value}
          onPress={() => onChange(null)}
        />
        {PRESETS.map(({ name, ...timeWindow }) => (
          <Chip
            key={name}
            role="radio"
            label={t(`trips.window.presets.${name}`)}
            selected={isEqual(value, timeWindow)}
            onPress={() => onChange(timeWindow)}
          />
        ))}
      </ChipRow>
      <View style={styles.fields}>
        {FIELD_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={t(`trips.window.${name}`)}
            placeholder={WHOLE_DAY[name]}
            icon="time-outline"
            inputMode="decimal"
            selectTextOnFocus
            style={styles.field}
          />
        ))}
      </View>
      <Button label={t('ui.apply')} onPress={() => void submitForm()} />
    </>
  );
}

export function TimeWindowSheet({
  isOpen,
  onClose,
  value,
  onChange,
}: SheetControlProps & TimeWindowProps) {
  const { t } = useTranslation();

  function applyTimeWindow(timeWindow: TimeWindow | null) {
    onClose();
    onChange(timeWindow);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('trips.window.title')}>
      <TimeWindowForm value={value} onChange={applyTimeWindow} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
