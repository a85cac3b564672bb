import { useDateRange } from '@marceloterreiro/flash-calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { countDays, type Day, type DayRange } from '@/utils/days';

import { Button } from './button';
import { Calendar } from './calendar';
import { Sheet, type SheetControlProps } from './sheet';
import { Text } from './text';

interface BaseProps extends SheetControlProps {
  title: string;
  maxDay?: Day;
}

interface DateSheetProps extends BaseProps {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
}

export function DateSheet({ value, onChange, maxDay, ...sheetProps }: DateSheetProps) {
  function selectDay(day: Day) {
    sheetProps.onClose();
    onChange(day);
  }

  return (
    <Sheet {...sheetProps}>
      <Calendar
        selection={{ startId: value || undefined }}
        maxDay={maxDay}
        onDayPress={selectDay}
      />
    </Sheet>
  );
}

interface DateRangeSheetProps extends BaseProps {
  value: DayRange | null | undefined;
  onChange: (range: DayRange) => void;
  maxDayCount?: number;
}

function DateRangeForm({
  value,
  onChange,
  onClose,
  maxDay,
  maxDayCount = Infinity,
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const { formatDayRange } = useFormatters();
  const { dateRange: selection, onCalendarDayPress } = useDateRange({
    startId: value?.firstDay,
    endId: value?.lastDay,
  });

  const { startId: firstDay, endId: lastDay } = selection;
  const range = firstDay ? { firstDay, lastDay: lastDay ?? firstDay } : null;
  const dayCount = range ? countDays(range) : 0;
  const isTooLong = dayCount > maxDayCount;

  function getSummary() {
    if (!range) return t('ui.dateRange.prompt');
    if (isTooLong) return t('ui.dateRange.tooLong', { maxDayCount });
    return t('ui.dateRange.summary', { range: formatDayRange(range), count: dayCount });
  }

  function applyRange() {
    onClose();
    if (range) onChange(range);
  }

  return (
    <>
      <Text aria-live="polite" color={isTooLong ? 'error' : 'textSecondary'} style={styles.summary}>
        {getSummary()}
      </Text>
      <Calendar selection={selection} maxDay={maxDay} onDayPress={onCalendarDayPress} />
      <Button label={t('ui.apply')} disabled={!range || isTooLong} onPress={applyRange} />
    </>
  );
}

/** Picks an inclusive range of days. Applying after one tap selects that single day. */
export function DateRangeSheet(props: DateRangeSheetProps) {
  const { isOpen, onClose, title } = props;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <DateRangeForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -spacing.sm },
});
