import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, Pill } from '@/components/ui';
import { useFormatters } from '@/hooks/use-formatters';
import type { TripRead } from '@/types/api';
import { formatDuration } from '@/utils/duration';
import type { Observable } from '@/utils/observable';
import { joinDetails } from '@/utils/text';

import { getTimeAt } from './path';
import type { Segment } from './segments';

interface SegmentRowProps {
  trip: TripRead;
  segment: Segment;
  offset: Observable<number>;
  onPress: () => void;
}

export function SegmentRow({ trip, segment, offset, onPress }: SegmentRowProps) {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed, formatTime } = useFormatters();
  const { startOffsetS, endOffsetS, tone } = segment;
  const speed = formatSpeed(segment.averageSpeedKmh);
  const isCurrent = useSyncExternalStore(
    offset.subscribe,
    () => startOffsetS <= offset.get() && offset.get() < endOffsetS,
  );

  return (
    <ListRow
      title={formatTime(getTimeAt(trip, startOffsetS), { hasSeconds: true })}
      subtitle={joinDetails(
        formatDistance(segment.distanceKm),
        formatDuration(endOffsetS - startOffsetS),
      )}
      left={<IconTile icon={isCurrent ? 'navigate' : 'analytics-outline'} tone={tone} />}
      right={
        <Pill
          label={speed}
          tone={tone}
          accessibilityLabel={joinDetails(
            t('playback.averageSpeed', { speed }),
            isCurrent && t('playback.currentSegment'),
          )}
        />
      }
      onPress={onPress}
    />
  );
}
