import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MapHeader } from '@/components/map/map-header';
import { Skeleton } from '@/components/ui';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { TripDetail } from '@/types/api';

import { PlaybackMap } from './playback-map';
import { PlaybackPanel } from './playback-panel';
import { buildSegments } from './segments';
import { usePlayback } from './use-playback';

/** Used until the panel has been measured. */
const ESTIMATED_PANEL_HEIGHT = 366;
const MIN_MAP_HEIGHT = 160;

interface TripPlayerProps {
  query: UseQueryResult<TripDetail>;
  /** Its path has at least one point. */
  trip: TripDetail;
  initialTime: string | undefined;
}

export function TripPlayer({ query, trip, initialTime }: TripPlayerProps) {
  const styles = useStyles();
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

export function TripPlayerSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <MapHeader />
      <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.skeletonPanel}>
        <Skeleton width="65%" height={20} />
        <Skeleton width="50%" />
        <Skeleton height={44} />
        <Skeleton height={92} />
        <Skeleton height={sizes.control} radius={radii.round} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, mapColors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
  skeletonPanel: {
    height: ESTIMATED_PANEL_HEIGHT,
    gap: spacing.md,
    marginTop: 'auto',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
}));
