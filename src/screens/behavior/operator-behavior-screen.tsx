import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreCard, ScoreCardSkeleton } from '@/components/behavior/score-card';
import {
  CardGroup,
  CardRow,
  EmptyState,
  PagedList,
  QueryState,
  Screen,
  ScrollContent,
  SectionHeader,
  SkeletonGroup,
} from '@/components/ui';
import { useOperatorBehavior, useScoreEvents } from '@/hooks/use-behavior';
import { useFormatters } from '@/hooks/use-formatters';
import type { OperatorBehavior, Penalty } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { DeductionsSection } from './deductions-section';
import { ScoreEventRow } from './score-event-row';
import { ScoreRulesButton } from './score-rules-button';
import { TrendSection } from './trend-section';
import { useScorePeriod } from './use-score-period';

export function OperatorBehaviorScreen({ route }: ScreenProps<'OperatorBehavior'>) {
  const { t } = useTranslation();
  const { formatDayRange } = useFormatters();
  const { operatorId, ...initialRange } = route.params;
  const { range, periodControl } = useScorePeriod(initialRange);
  const [penalty, setPenalty] = useState<Penalty | null>(null);
  const behaviorQuery = useOperatorBehavior(operatorId, range);
  const eventQuery = useScoreEvents(operatorId, range, penalty);
  const events = eventQuery.data ?? [];

  const refetchScore = (options?: { cancelRefetch: boolean }) =>
    Promise.all([behaviorQuery.refetch(options), eventQuery.refetch(options)]);

  function renderHeader(behavior: OperatorBehavior) {
    const showAllLink = { label: t('behavior.events.showAll'), onPress: () => setPenalty(null) };
    return (
      <>
        <ScoreCard summary={behavior} range={range} />
        <TrendSection behavior={behavior} />
        <DeductionsSection
          behavior={behavior}
          selectedPenalty={penalty}
          onSelectPenalty={setPenalty}
        />
        <SectionHeader
          title={t(penalty ? `behavior.penalties.${penalty}` : 'behavior.events.title')}
          link={penalty ? showAllLink : undefined}
        />
      </>
    );
  }

  const skeleton = (
    <>
      <ScoreCardSkeleton />
      <SkeletonGroup />
    </>
  );

  return (
    <Screen
      title={behaviorQuery.data?.operatorName ?? t('behavior.title')}
      subtitle={formatDayRange(range)}
      actions={<ScoreRulesButton />}
      accessory={periodControl}
    >
      {behaviorQuery.data ? (
        <PagedList
          compact
          query={{ ...eventQuery, refetch: refetchScore }}
          data={events}
          layout="rows"
          header={renderHeader(behaviorQuery.data)}
          empty={
            <CardGroup>
              <EmptyState
                compact
                icon="shield-checkmark-outline"
                title={t('behavior.events.empty')}
              />
            </CardGroup>
          }
          keyExtractor={({ alert }) => alert.id}
          renderItem={({ item, index }) => (
            <CardRow isFirst={index === 0} isLast={index === events.length - 1}>
              <ScoreEventRow event={item} />
            </CardRow>
          )}
        />
      ) : (
        <ScrollContent onRefresh={refetchScore}>
          <QueryState query={{ ...behaviorQuery, refetch: refetchScore }} skeleton={skeleton} />
        </ScrollContent>
      )}
    </Screen>
  );
}
