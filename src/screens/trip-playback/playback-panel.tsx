import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import type { UseQueryResult } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertRow } from '@/components/alerts/alert-row';
import { HANDLE_HEIGHT } from '@/components/map/map-detail-panel';
import { MapPanel, QueryState, RowDivider } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useTopInset } from '@/hooks/use-top-inset';
import type { AlertRead, TripDetail } from '@/types/api';

import { getOffsetS } from './path';
import { PlaybackControls } from './playback-controls';
import { Scrubber } from './scrubber';
import { SegmentRow } from './segment-row';
import type { Segment } from './segments';
import { SegmentsHeader } from './segments-header';
import { PANEL_GUTTER, SpeedChart } from './speed-chart';
import { TripSummary } from './trip-summary';
import type { Playback } from './use-playback';

type Row = Segment | AlertRead;

function isAlert(row: Row): row is AlertRead {
  return 'severity' in row;
}

interface PlaybackPanelProps {
  query: UseQueryResult<TripDetail>;
  trip: TripDetail;
  segments: Segment[];
  playback: Playback;
  collapsedHeight: number;
  onCollapsedHeightChange: (height: number) => void;
}

/** Collapsed, it ends at the segments header. Expanded, it lists segments and alerts by time. */
export function PlaybackPanel({
  query,
  trip,
  segments,
  playback,
  collapsedHeight,
  onCollapsedHeightChange,
}: PlaybackPanelProps) {
  const insets = useSafeAreaInsets();
  const topInset = useTopInset();
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const refreshProps = usePullToRefresh(query.refetch);
  const rows = useMemo(
    () =>
      sortBy<Row>([...segments, ...trip.alerts], (row) =>
        isAlert(row) ? getOffsetS(trip, row.ts) : row.startOffsetS,
      ),
    [segments, trip],
  );

  function collapsePanel(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setIsExpanded(false);
  }

  useHardwareBack(isExpanded, collapsePanel);

  function seekToSegment(segment: Segment): void {
    playback.seekTo(segment.startOffsetS);
    collapsePanel();
  }

  function handleHeaderLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout;
    // A covered screen is laid out with no size.
    if (height > 0) onCollapsedHeightChange(HANDLE_HEIGHT + height);
  }

  function renderRow({ item }: { item: Row }) {
    if (isAlert(item)) return <AlertRow alert={item} />;
    return (
      <SegmentRow
        trip={trip}
        segment={item}
        offset={playback.offset}
        onPress={() => seekToSegment(item)}
      />
    );
  }

  return (
    <MapPanel
      index={isExpanded ? 1 : 0}
      snapPoints={[collapsedHeight, '100%']}
      topInset={topInset + sizes.touchTarget + spacing.md}
      enableDynamicSizing={false}
      animateOnMount={false}
      onChange={(index) => setIsExpanded(index === 1)}
    >
      <BottomSheetFlatList
        ref={listRef}
        data={rows}
        keyExtractor={(row: Row) => (isAlert(row) ? row.id : String(row.startOffsetS))}
        renderItem={renderRow}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={
          <View style={{ paddingBottom: insets.bottom / 2 }} onLayout={handleHeaderLayout}>
            <View style={styles.player}>
              <QueryState query={query}>{() => <TripSummary trip={trip} />}</QueryState>
              <Scrubber trip={trip} playback={playback}>
                <SpeedChart trip={trip} playback={playback} />
              </Scrubber>
              <PlaybackControls playback={playback} />
            </View>
            <SegmentsHeader
              isExpanded={isExpanded}
              onPress={isExpanded ? collapsePanel : () => setIsExpanded(true)}
            />
          </View>
        }
        {...refreshProps}
        // No row is visible at first, so small batches keep the first frames short.
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        windowSize={3}
        contentContainerStyle={{ paddingHorizontal: PANEL_GUTTER, paddingBottom: insets.bottom }}
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.md, paddingBottom: spacing.xs },
});
