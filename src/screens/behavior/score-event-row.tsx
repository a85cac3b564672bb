import { getAlertAppearance } from '@/components/alerts/alert-presentation';
import { IconTile, ListRow } from '@/components/ui';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenScreen } from '@/hooks/use-open-screen';
import type { ScoreEvent } from '@/types/api';
import { formatAlertTitle } from '@/utils/alert-text';
import { joinDetails } from '@/utils/text';

import { ScoreLoss } from './score-loss';

export function ScoreEventRow({ event: { alert, scoreLoss } }: { event: ScoreEvent }) {
  const formatters = useFormatters();
  const openScreen = useOpenScreen();
  return (
    <ListRow
      title={formatAlertTitle(alert, formatters)}
      subtitle={joinDetails(formatters.formatDateTime(alert.ts), alert.vehicle.name)}
      left={<IconTile {...getAlertAppearance(alert)} />}
      right={<ScoreLoss loss={scoreLoss} fractionDigits={1} />}
      hasChevron
      onPress={() => openScreen('AlertDetail', { alertId: alert.id })}
    />
  );
}
