import {
  useCalendar,
  type CalendarActiveDateRange,
  type CalendarDayMetadata,
} from '@marceloterreiro/flash-calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { formatDay, formatLocalDay, type Day } from '@/utils/days';

import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface DayButtonProps {
  day: CalendarDayMetadata;
  isToday: boolean;
  onPress: () => void;
}

function DayButton({ day, isToday, onPress }: DayButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = day.state === 'active';
  const isRangeBoundary = day.isStartOfRange || day.isEndOfRange;
  const isRowStart = day.isStartOfWeek || day.isStartOfMonth;
  const isRowEnd = day.isEndOfWeek || day.isEndOfMonth;
  const isAloneInRow = (isRowStart || day.isStartOfRange) && (isRowEnd || day.isEndOfRange);
  const date = formatDay(day.id, 'fullDate');

  return (
    <View style={styles.cell}>
      {isSelected && day.isRangeValid && !isAloneInRow && (
        <View
          style={[
            styles.rangeHighlight,
            day.isStartOfRange && styles.rangeStart,
            day.isEndOfRange && styles.rangeEnd,
            isRowStart && styles.rowStart,
            isRowEnd && styles.rowEnd,
          ]}
        />
      )}
      <PressableScale
        aria-label={isSelected ? t('ui.calendar.selectedDay', { date }) : date}
        disabled={day.isDisabled}
        onPress={onPress}
        style={styles.touchTarget}
      >
        <View style={[styles.circle, isToday && styles.today, isRangeBoundary && styles.selected]}>
          <Text
            variant="rowTitle"
            weight={isToday || isSelected ? 'semibold' : 'regular'}
            color={isRangeBoundary ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {day.displayLabel}
          </Text>
        </View>
      </PressableScale>
    </View>
  );
}

interface CalendarDaysProps {
  month: Day;
  /** In the workspace's time zone. The library's `isToday` uses the phone's. */
  today: Day;
  selection: CalendarActiveDateRange;
  maxDay: Day | undefined;
  onDayPress: (day: Day) => void;
}

export function CalendarDays({ month, today, selection, maxDay, onDayPress }: CalendarDaysProps) {
  const styles = useStyles();
  const { weekDaysList, weeksList } = useCalendar({
    calendarMonthId: month,
    calendarMaxDateId: maxDay,
    calendarActiveDateRanges: [selection],
    calendarFirstDayOfWeek: 'monday',
    // The default formats use `Intl.DateTimeFormat`, whose polyfill on Hermes is slow and in UTC.
    getCalendarDayFormat: (date) => formatDay(formatLocalDay(date), 'dayOfMonth'),
    getCalendarWeekDayFormat: (date) => formatDay(formatLocalDay(date), 'weekday'),
    getCalendarMonthFormat: formatLocalDay,
  });

  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {weekDaysList.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.cell}
          >
            {weekday}
          </Text>
        ))}
      </View>
      {weeksList.map((week) => (
        <View key={week[0].id} style={styles.week}>
          {week.map((day) =>
            day.isDifferentMonth ? (
              <View key={day.id} style={styles.cell} />
            ) : (
              <DayButton
                key={day.id}
                day={day}
                isToday={day.id === today}
                onPress={() => onDayPress(day.id)}
              />
            ),
          )}
        </View>
      ))}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  weekdays: { height: spacing.xxl, flexDirection: 'row' },
  week: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, justifyContent: 'center' },
  touchTarget: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.tile / 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.brand },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  rangeHighlight: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.tile,
    backgroundColor: colors.brandContainer,
  },
  rangeStart: { left: '50%' },
  rangeEnd: { right: '50%' },
  rowStart: { borderTopLeftRadius: radii.small, borderBottomLeftRadius: radii.small },
  rowEnd: { borderTopRightRadius: radii.small, borderBottomRightRadius: radii.small },
}));
