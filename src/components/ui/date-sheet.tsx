import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { countDays, formatLocalDay, type Day, type DayRange } from '@/utils/days';

import { Button } from './button';
import { Sheet, type SheetControlProps } from './sheet';
import { Text } from './text';

const CALENDAR_LOCALE = 'en';
const DATE_SHEET_HEIGHT = 540;
const DATE_RANGE_SHEET_HEIGHT = 680;

registerTranslation(CALENDAR_LOCALE, en);

interface BaseProps extends SheetControlProps {
  title: string;
  maxDay?: Day;
}

/** The calendar works on dates in the phone's time zone, so a day converts to local midnight. */
function parseOptionalDay(day: Day | null | undefined) {
  return day ? parseISO(day) : undefined;
}

function getCalendarProps(maxDay?: Day) {
  return {
    locale: CALENDAR_LOCALE,
    startWeekOnMonday: true,
    validRange: { endDate: parseOptionalDay(maxDay) },
  };
}

interface DateSheetProps extends BaseProps {
  value: Day | null | undefined;
  onChange: (day: Day) => void;
}

export function DateSheet({ value, onChange, maxDay, ...sheetProps }: DateSheetProps) {
  function selectDate({ date }: { date: Date | undefined }) {
    sheetProps.onClose();
    if (date) onChange(formatLocalDay(date));
  }

  return (
    <Sheet {...sheetProps} height={DATE_SHEET_HEIGHT}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          date={parseOptionalDay(value)}
          onChange={selectDate}
          {...getCalendarProps(maxDay)}
        />
      </View>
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
  const [{ startDate, endDate }, setSelection] = useState({
    startDate: parseOptionalDay(value?.firstDay),
    endDate: parseOptionalDay(value?.lastDay),
  });

  const range = startDate && {
    firstDay: formatLocalDay(startDate),
    lastDay: formatLocalDay(endDate ?? startDate),
  };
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
      <View style={styles.calendar}>
        <Calendar
          mode="range"
          startDate={startDate}
          endDate={endDate}
          onChange={setSelection}
          {...getCalendarProps(maxDay)}
        />
      </View>
      <Button label={t('ui.apply')} disabled={!range || isTooLong} onPress={applyRange} />
    </>
  );
}

/** Picks an inclusive range of days. Applying after one tap selects that single day. */
export function DateRangeSheet(props: DateRangeSheetProps) {
  const { isOpen, onClose, title } = props;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} height={DATE_RANGE_SHEET_HEIGHT}>
      <DateRangeForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -spacing.sm },
  calendar: { flex: 1, marginHorizontal: -spacing.xl },
});
