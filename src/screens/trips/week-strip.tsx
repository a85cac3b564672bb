import { daysInWeek } from 'date-fns/constants';
import range from 'lodash/range';
import { useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { PressableScale, Text } from '@/components/ui';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { formatDay, getDayDifference, shiftDay, type Day } from '@/utils/days';

/** How far the user can swipe back from the selected week. */
const EARLIER_WEEK_COUNT = 52;

interface DayButtonProps {
  day: Day;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ day, isSelected, onPress }: DayButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-label={formatDay(day, 'weekdayDayMonth')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onHeaderSelected' : 'onHeaderSecondary'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {formatDay(day, 'weekday')}
      </Text>
      <Text
        variant="section"
        color={isSelected ? 'onHeaderSelected' : 'onHeader'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {formatDay(day, 'dayOfMonth')}
      </Text>
    </PressableScale>
  );
}

interface WeekStripProps {
  value: Day;
  today: Day;
  onChange: (day: Day) => void;
}

/** Pages of seven days. Week 0 ends today, and earlier weeks lie to its left. */
export function WeekStrip({ value, today, onChange }: WeekStripProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<number>>(null);
  const selectedWeekIndex = Math.max(0, Math.floor(getDayDifference(today, value) / daysInWeek));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: selectedWeekIndex * width, animated: false });
  }, [value, selectedWeekIndex, width]);

  function renderWeek({ item: weekIndex }: { item: number }) {
    const firstDay = shiftDay(today, 1 - (weekIndex + 1) * daysInWeek);
    const days = range(daysInWeek).map((index) => shiftDay(firstDay, index));
    return (
      <View style={[styles.week, { width }]}>
        {days.map((day) => (
          <DayButton key={day} day={day} isSelected={day === value} onPress={() => onChange(day)} />
        ))}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      inverted
      pagingEnabled
      data={range(selectedWeekIndex + 1 + EARLIER_WEEK_COUNT)}
      renderItem={renderWeek}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      initialScrollIndex={selectedWeekIndex}
      initialNumToRender={1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { marginHorizontal: -spacing.lg },
  week: { flexDirection: 'row', justifyContent: 'space-evenly', paddingHorizontal: 6 },
  day: {
    width: sizes.touchTarget,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    overflow: 'hidden',
  },
  selectedDay: { backgroundColor: colors.onHeader },
}));
