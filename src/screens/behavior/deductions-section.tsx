import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { ALERT_KIND_ICONS } from '@/components/alerts/alert-presentation';
import { getIdleFigure, MAX_SCORE } from '@/components/behavior/score-presentation';
import {
  CardGroup,
  IconTile,
  KeyValueRow,
  ListRow,
  SectionHeader,
  Text,
  type IconName,
} from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { i18n } from '@/i18n';
import type { Deduction, OperatorBehavior, Penalty } from '@/types/api';
import { formatMeasurement, formatNumber } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { ScoreLoss } from './score-loss';

const PENALTY_APPEARANCE: Record<Penalty, { icon: IconName; tone: Tone }> = {
  harsh_brake: { icon: ALERT_KIND_ICONS.harsh_brake, tone: 'amber' },
  harsh_accel: { icon: ALERT_KIND_ICONS.harsh_accel, tone: 'amber' },
  speeding: { icon: ALERT_KIND_ICONS.speeding, tone: 'amber' },
  critical_speeding: { icon: ALERT_KIND_ICONS.speeding, tone: 'red' },
  idle: { icon: ALERT_KIND_ICONS.idle, tone: 'blue' },
};

interface DeductionsSectionProps {
  behavior: OperatorBehavior;
  selectedPenalty: Penalty | null;
  onSelectPenalty: (penalty: Penalty | null) => void;
}

function formatPoints(count: number): string {
  return i18n.t('behavior.deductions.points', { count, points: formatNumber(count, 1) });
}

export function DeductionsSection({
  behavior,
  selectedPenalty,
  onSelectPenalty,
}: DeductionsSectionProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (behavior.deductions.length === 0) return null;

  function renderDeduction({ penalty, quantity, points, scoreLoss }: Deduction) {
    const isSelected = penalty === selectedPenalty;
    const amount =
      penalty === 'idle'
        ? formatMeasurement(getIdleFigure(quantity))
        : t('behavior.deductions.eventCount', { count: quantity });
    return (
      <ListRow
        key={penalty}
        title={t(`behavior.penalties.${penalty}`)}
        subtitle={joinDetails(amount, formatPoints(points))}
        subtitleLineCount={2}
        left={
          isSelected ? <IconTile icon="checkmark" /> : <IconTile {...PENALTY_APPEARANCE[penalty]} />
        }
        pill={<ScoreLoss loss={scoreLoss} />}
        role="radio"
        aria-checked={isSelected}
        accessibilityHint={t('behavior.deductions.hint')}
        onPress={() => onSelectPenalty(isSelected ? null : penalty)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('behavior.deductions.title')} />
      <CardGroup>
        <KeyValueRow
          label={t('behavior.deductions.start')}
          right={<Text variant="rowTitle">{MAX_SCORE}</Text>}
        />
        {behavior.deductions.map(renderDeduction)}
        <ListRow
          title={t('behavior.deductions.result')}
          subtitle={t('behavior.deductions.total', {
            points: formatPoints(sumBy(behavior.deductions, 'points')),
            distance: formatDistance(behavior.distanceKm),
          })}
          subtitleLineCount={2}
          right={<Text variant="figure">{behavior.score}</Text>}
        />
      </CardGroup>
    </>
  );
}
