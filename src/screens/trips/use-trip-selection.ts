import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';

import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import type { ScreenParams } from '@/types/navigation';
import type { Day } from '@/utils/days';

import { WHOLE_DAY, type TimeWindow } from './time-window';

export type TripSelection = ReturnType<typeof useTripSelection>;

/** The vehicle and the day are route params, so other screens and links can set them. */
export function useTripSelection({ vehicleId, date }: ScreenParams['Trips'] = {}) {
  const navigation = useNavigation<NavigationProp<ScreenParams, 'Trips'>>();
  const { getDay, getTimestamp } = useFormatters();
  const [timeWindow, setTimeWindow] = useState<TimeWindow | null>(null);
  const today = getDay(useNow(millisecondsInMinute));
  const day = date ?? today;

  function buildFilter({ start, end }: TimeWindow) {
    return { vehicleId, from: getTimestamp(day, start), to: getTimestamp(day, end) };
  }

  return {
    vehicleId,
    day,
    today,
    timeWindow,
    dayFilter: buildFilter(WHOLE_DAY),
    windowFilter: buildFilter(timeWindow ?? WHOLE_DAY),
    setVehicleId: (id: string | undefined) => navigation.setParams({ vehicleId: id }),
    // Without a date the screen moves on at midnight.
    setDay: (value: Day) => navigation.setParams({ date: value === today ? undefined : value }),
    setTimeWindow,
  };
}
