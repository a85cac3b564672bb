import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ESTIMATED_PANEL_HEIGHT } from '@/components/map/map-screen-skeleton';
import { useFormatters } from '@/hooks/use-formatters';
import type { TripDetail } from '@/types/api';

import { PlaybackMap } from './playback-map';
import { PlaybackPanel } from './playback-panel';
import { buildSegments } from './segments';
import { usePlayback } from './use-playback';

const MIN_MAP_HEIGHT = 160;

interface TripPlayerProps {
  query: UseQueryResult<TripDetail>;
  /** Its path has at least one point. */
  trip: TripDetail;
  initialTime: string | undefined;
}

export function TripPlayer({ query, trip, initialTime }: TripPlayerProps) {
  const formatters = useFormatters();
  const playback = usePlayback(trip, initialTime);
  const segments = useMemo(() => buildSegments(trip.path, formatters), [trip.path, formatters]);
  const [measuredHeight, setMeasuredHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const panelHeight = Math.min(measuredHeight, useWindowDimensions().height - MIN_MAP_HEIGHT);

  return (
    <View style={styles.screen}>
      <PlaybackMap trip={trip} segments={segments} playback={playback} panelHeight={panelHeight} />
      <PlaybackPanel
        query={query}
        trip={trip}
        segments={segments}
        playback={playback}
        collapsedHeight={panelHeight}
        onCollapsedHeightChange={setMeasuredHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
