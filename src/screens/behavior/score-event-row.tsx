import { AlertRow } from '@/components/alerts/alert-row';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import type { ScoreEvent } from '@/types/api';
import { joinDetails } from '@/utils/text';

import { ScoreLoss } from './score-loss';

export function ScoreEventRow({ event: { alert, scoreLoss } }: { event: ScoreEvent }) {
  const { formatDateTime } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  return (
    <AlertRow
      alert={alert}
      subtitle={joinDetails(formatDateTime(alert.ts), alert.vehicle.name)}
      right={<ScoreLoss loss={scoreLoss} fractionDigits={1} />}
      hasChevron={!isNarrow}
    />
  );
}
