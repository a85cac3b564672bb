import { useTranslation } from 'react-i18next';

import { ScoreRow } from '@/components/behavior/score-row';
import { CardGroup, EmptyState, QueryState, SectionHeader, SkeletonGroup } from '@/components/ui';
import { DEFAULT_SCORE_DAY_COUNT } from '@/constants/periods';
import { useBehaviorScores } from '@/hooks/use-behavior';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenScreen } from '@/hooks/use-open-screen';
import { getTrailingDayRange } from '@/utils/days';

const MAX_ROW_COUNT = 3;

export function LowestScoresWidget() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const range = getTrailingDayRange(useFormatters().getToday(), DEFAULT_SCORE_DAY_COUNT);
  const query = useBehaviorScores(range, { order: 'lowest', limit: MAX_ROW_COUNT });
  const scores = query.data?.scores.filter(({ score }) => score !== null) ?? [];
  const emptyTitle = t('behavior.widgets.noScores', { count: DEFAULT_SCORE_DAY_COUNT });
  const link = {
    label: t('ui.seeAll'),
    accessibilityLabel: t('behavior.widgets.seeAll'),
    onPress: () => openScreen('Behavior'),
  };

  return (
    <>
      <SectionHeader title={t('behavior.widgets.lowestScores')} link={link} />
      <QueryState
        query={query}
        compact
        hasBanner={false}
        skeleton={<SkeletonGroup count={MAX_ROW_COUNT} />}
      >
        {() => (
          <CardGroup>
            {scores.map((score) => (
              <ScoreRow key={score.operatorId} score={score} range={range} />
            ))}
            {scores.length === 0 && (
              <EmptyState compact icon="speedometer-outline" title={emptyTitle} />
            )}
          </CardGroup>
        )}
      </QueryState>
    </>
  );
}
