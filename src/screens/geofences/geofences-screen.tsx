import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  RoundButton,
  Screen,
  SearchField,
  SkeletonCards,
} from '@/components/ui';
import { GEOFENCE_TYPES } from '@/constants/geofence-type';
import { useGeofences } from '@/hooks/use-geofences';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { GeofenceRead, GeofenceType } from '@/types/api';
import { matchesSearch } from '@/utils/search';
import { joinDetails } from '@/utils/text';

import { GeofenceCard } from './geofence-card';

/** No socket message announces a change of `vehiclesInsideCount`, so the list is polled. */
const REFETCH_INTERVAL_MS = 10_000;
const MIN_SEARCHABLE_COUNT = 12;

interface GeofenceFilter {
  search: string;
  type: GeofenceType | null;
}

const EMPTY_FILTER: GeofenceFilter = { search: '', type: null };

function filterGeofences(geofences: GeofenceRead[], { search, type }: GeofenceFilter) {
  return geofences.filter(
    (geofence) =>
      (type === null || geofence.type === type) && matchesSearch(search, [geofence.name]),
  );
}

export function GeofencesScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const openScreen = useOpenScreen();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const query = useGeofences({ refetchIntervalMs: isFocused ? REFETCH_INTERVAL_MS : undefined });

  const geofences = query.data ?? [];
  const hasGeofences = geofences.length > 0;
  const activeCount = geofences.filter(({ active }) => active).length;
  const pausedCount = geofences.length - activeCount;
  const subtitle = joinDetails(
    activeCount > 0 && t('geofences.activeCount', { count: activeCount }),
    pausedCount > 0 && t('geofences.pausedCount', { count: pausedCount }),
  );
  const addAction = {
    label: t('geofences.add'),
    disabled: isOffline,
    onPress: () => openScreen('GeofenceEditor'),
  };

  const filterControls = (
    <>
      {(geofences.length >= MIN_SEARCHABLE_COUNT || filter.search !== '') && (
        <SearchField
          placeholder={t('geofences.searchPlaceholder')}
          value={filter.search}
          onChangeText={(search) => setFilter({ ...filter, search })}
        />
      )}
      <ChipRow>
        {[null, ...GEOFENCE_TYPES].map((type) => (
          <Chip
            key={type}
            role="radio"
            label={type ? t(`geofences.types.${type}`) : t('geofences.allTypes')}
            selected={type === filter.type}
            onPress={() => setFilter({ ...filter, type })}
          />
        ))}
      </ChipRow>
    </>
  );

  const emptyState = hasGeofences ? (
    <EmptyState
      icon="search-outline"
      title={t('geofences.noMatches.title')}
      action={{ label: t('geofences.noMatches.action'), onPress: () => setFilter(EMPTY_FILTER) }}
    />
  ) : (
    <EmptyState
      icon="shapes-outline"
      title={t('geofences.empty.title')}
      message={t('geofences.empty.message')}
      action={addAction}
    />
  );

  return (
    <Screen
      title={t('geofences.title')}
      subtitle={subtitle}
      actions={<RoundButton icon="add" {...addAction} />}
    >
      <PagedList
        query={query}
        data={filterGeofences(geofences, filter)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <GeofenceCard geofence={item} />}
        header={hasGeofences && filterControls}
        skeleton={<SkeletonCards />}
        empty={emptyState}
      />
    </Screen>
  );
}
