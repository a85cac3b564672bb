import { useTranslation } from 'react-i18next';

import { ScoreCard, ScoreCardSkeleton } from '@/components/behavior/score-card';
import { QueryState, SectionHeader } from '@/components/ui';
import { DEFAULT_SCORE_DAY_COUNT } from '@/constants/periods';
import { useCurrentUser } from '@/context/session';
import { useOperatorBehavior } from '@/hooks/use-behavior';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { getTrailingDayRange } from '@/utils/days';

function OwnScore({ operatorId }: { operatorId: string }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const range = getTrailingDayRange(useFormatters().getToday(), DEFAULT_SCORE_DAY_COUNT);
  const query = useOperatorBehavior(operatorId, range);
  const detail = t('behavior.widgets.lastDays', { count: DEFAULT_SCORE_DAY_COUNT });
  const link = {
    label: t('behavior.widgets.details'),
    accessibilityLabel: t('behavior.widgets.detailsLabel'),
    onPress: () => openScreen('OperatorBehavior', { operatorId }),
  };

  return (
    <>
      <SectionHeader title={t('behavior.widgets.ownScore')} link={link} />
      <QueryState query={query} compact hasBanner={false} skeleton={<ScoreCardSkeleton />}>
        {(behavior) => <ScoreCard summary={behavior} range={range} detail={detail} />}
      </QueryState>
    </>
  );
}

/** A user who is not linked to an operator record has no driving to score. */
export function OwnScoreWidget() {
  const { operatorId } = useCurrentUser();
  return operatorId ? <OwnScore operatorId={operatorId} /> : null;
}
