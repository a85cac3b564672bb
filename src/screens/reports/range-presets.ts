import {
  getMonthStart,
  getTrailingDayRange,
  shiftDay,
  type Day,
  type DayRange,
} from '@/utils/days';

function getMonthToDate(lastDay: Day): DayRange {
  return { firstDay: getMonthStart(lastDay), lastDay };
}

export function getDefaultRange(today: Day): DayRange {
  return getTrailingDayRange(today, 7);
}

export function listRangePresets(today: Day) {
  const thisMonth = getMonthToDate(today);
  return [
    { name: 'today', range: getTrailingDayRange(today, 1) },
    { name: 'yesterday', range: getTrailingDayRange(shiftDay(today, -1), 1) },
    { name: 'last7Days', range: getDefaultRange(today) },
    { name: 'last30Days', range: getTrailingDayRange(today, 30) },
    { name: 'thisMonth', range: thisMonth },
    { name: 'lastMonth', range: getMonthToDate(shiftDay(thisMonth.firstDay, -1)) },
    { name: 'last365Days', range: getTrailingDayRange(today, 365) },
  ] as const;
}
