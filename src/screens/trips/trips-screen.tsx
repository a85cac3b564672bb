import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DateSheet,
  EmptyState,
  PagedList,
  RoundButton,
  Screen,
  SectionHeader,
  SkeletonCards,
} from '@/components/ui';
import { useCurrentUser } from '@/context/session';
import { useTrips, useTripTotals } from '@/hooks/use-trips';
import { useVehicle } from '@/hooks/use-vehicles';
import type { TripRead } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { formatDayLabel } from '@/utils/days';
import { joinDetails } from '@/utils/text';

import { DaySummaryCard } from './day-summary-card';
import { StopRow } from './stop-row';
import { TripCard } from './trip-card';
import { TripFilters } from './trip-filters';
import { useTripSelection } from './use-trip-selection';
import { WeekStrip } from './week-strip';

/** Without a vehicle it lists every trip in the user's scope: for an operator, those they drove. */
export function TripsScreen({ route }: ScreenProps<'Trips'>) {
  const { t } = useTranslation();
  const isOperator = useCurrentUser().role === 'operator';
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selection = useTripSelection(route.params);
  const { vehicleId, day, today, timeWindow } = selection;

  const listQuery = useTrips(selection.windowFilter);
  // Without a time window this is the same query as `listQuery`.
  const dayQuery = useTrips(selection.dayFilter);
  const totalsQuery = useTripTotals(selection.dayFilter);
  const vehicleQuery = useVehicle(vehicleId);
  const trips = listQuery.data ?? [];
  const dayTrips = dayQuery.data ?? [];
  // An operator cannot read a vehicle that is no longer theirs, but their trips still name it.
  const vehicle = vehicleId ? (vehicleQuery.data ?? dayTrips.at(0)?.vehicle) : undefined;
  const isFleetList = !vehicleId && !isOperator;

  const refetchDay = () =>
    Promise.all(
      [listQuery, dayQuery, totalsQuery].map((query) => query.refetch({ cancelRefetch: false })),
    );
  const calendarAction = { label: t('trips.chooseDate'), onPress: () => setIsCalendarOpen(true) };

  function renderTrip({ item: trip, index }: { item: TripRead; index: number }) {
    const previousTrip = trips.at(index + 1);
    return (
      <>
        <TripCard trip={trip} day={day} hasVehicleName={!vehicleId} />
        {previousTrip && !isFleetList && <StopRow previousTrip={previousTrip} nextTrip={trip} />}
      </>
    );
  }

  const header = (
    <>
      <TripFilters selection={selection} vehicleName={vehicle?.name} />
      {(dayQuery.isPending || dayTrips.length > 0) && (
        <DaySummaryCard
          query={totalsQuery}
          trips={dayTrips}
          selection={selection}
          isFleet={isFleetList}
        />
      )}
      {timeWindow && <SectionHeader title={t('trips.window.heading', { ...timeWindow })} />}
    </>
  );

  const empty = timeWindow ? (
    <EmptyState
      compact
      icon="time-outline"
      title={t('trips.empty.windowTitle')}
      action={{ label: t('trips.empty.showAllDay'), onPress: () => selection.setTimeWindow(null) }}
    />
  ) : (
    <EmptyState
      icon="trail-sign-outline"
      title={t('trips.empty.title')}
      message={day === today ? t('trips.empty.message') : undefined}
      action={calendarAction}
    />
  );

  return (
    <Screen
      title={t('trips.title')}
      subtitle={joinDetails(
        formatDayLabel(day, today),
        !vehicleId && t(isOperator ? 'trips.ownTrips' : 'trips.allVehicles'),
        vehicle?.name,
        vehicle?.plate,
      )}
      titleVariant="collapsing"
      actions={<RoundButton icon="calendar-outline" {...calendarAction} />}
      accessory={<WeekStrip value={day} today={today} onChange={selection.setDay} />}
    >
      <PagedList
        // Each day opens at the top of its list.
        key={day}
        query={{ ...listQuery, refetch: refetchDay }}
        data={trips}
        keyExtractor={({ id }) => id}
        renderItem={renderTrip}
        header={header}
        skeleton={<SkeletonCards />}
        empty={empty}
      />
      <DateSheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title={t('trips.chooseDate')}
        value={day}
        maxDay={today}
        onChange={selection.setDay}
      />
    </Screen>
  );
}
