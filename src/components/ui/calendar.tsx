import type { CalendarActiveDateRange } from '@marceloterreiro/flash-calendar';
import { daysInWeek, monthsInYear } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { formatDay, getMonthStart, shiftMonth, type Day } from '@/utils/days';

import { CalendarDays } from './calendar-days';
import { CalendarMonths } from './calendar-months';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

const MIN_SWIPE_DISTANCE = 24;
/** The weekday names and six weeks, so that the header stays in position from month to month. */
const PAGE_HEIGHT = spacing.xxl + 6 * sizes.touchTarget;

interface CalendarProps {
  /** A single day has no `endId`. */
  selection: CalendarActiveDateRange;
  maxDay?: Day;
  onDayPress: (day: Day) => void;
}

/** Pages through the days of a month or, after a press on its title, the months of a year. */
export function Calendar({ selection, maxDay, onDayPress }: CalendarProps) {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const [month, setMonth] = useState(getMonthStart(selection.endId ?? selection.startId ?? today));
  const [pageUnit, setPageUnit] = useState<'month' | 'year'>('month');

  const isYearPage = pageUnit === 'year';
  const titlePattern = isYearPage ? 'year' : 'monthYear';
  const title = formatDay(month, titlePattern);
  const isLastPage = maxDay !== undefined && title === formatDay(maxDay, titlePattern);

  function shiftPage(pageCount: number) {
    const nextMonth = shiftMonth(month, pageCount * (isYearPage ? monthsInYear : 1));
    setMonth(maxDay && nextMonth > maxDay ? getMonthStart(maxDay) : nextMonth);
  }

  function openMonth(selectedMonth: Day) {
    setMonth(selectedMonth);
    setPageUnit('month');
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => shiftPage(-Math.sign(translationX)));

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <PressableScale
          accessibilityHint={t('ui.calendar.chooseMonth')}
          aria-expanded={isYearPage}
          onPress={() => setPageUnit(isYearPage ? 'month' : 'year')}
          style={styles.title}
        >
          <Text aria-live="polite" variant="button" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {title}
          </Text>
          <Icon name={isYearPage ? 'chevron-up' : 'chevron-down'} size={16} color="link" />
        </PressableScale>
        <IconButton
          icon="chevron-back"
          label={t(`ui.calendar.previous.${pageUnit}`)}
          size={sizes.touchTarget}
          onPress={() => shiftPage(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t(`ui.calendar.next.${pageUnit}`)}
          size={sizes.touchTarget}
          disabled={isLastPage}
          onPress={() => shiftPage(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture}>
        <View style={[styles.page, !isYearPage && styles.daysPage]}>
          {isYearPage ? (
            <CalendarMonths selectedMonth={month} maxDay={maxDay} onMonthPress={openMonth} />
          ) : (
            <CalendarDays
              month={month}
              today={today}
              selection={selection}
              maxDay={maxDay}
              onDayPress={onDayPress}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.md },
  header: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  page: { height: PAGE_HEIGHT },
  // On a 320 pt screen this extends into the sheet's gutter.
  daysPage: { alignSelf: 'center', width: '100%', minWidth: daysInWeek * sizes.touchTarget },
});
