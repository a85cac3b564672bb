import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddAction } from '@/components/assets/use-add-action';
import { ScoreCard, ScoreCardSkeleton } from '@/components/behavior/score-card';
import { ScoreRow } from '@/components/behavior/score-row';
import {
  CardRow,
  EmptyState,
  OptionSheet,
  PagedList,
  Screen,
  SearchField,
  SectionHeader,
  SkeletonGroup,
} from '@/components/ui';
import { useCurrentUser } from '@/context/session';
import { useBehaviorScores } from '@/hooks/use-behavior';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useFormatters } from '@/hooks/use-formatters';
import type { FleetScore, ScoreOrder } from '@/types/api';
import type { DayRange } from '@/utils/days';

import { ScoreRulesButton } from './score-rules-button';
import { useScorePeriod } from './use-score-period';

const ORDERS: ScoreOrder[] = ['lowest', 'highest', 'name'];
const MIN_SEARCHABLE_OPERATOR_COUNT = 25;

function FleetScoreCard({ fleet, range }: { fleet: FleetScore; range: DayRange }) {
  const { t } = useTranslation();
  const isOwnDriving = useCurrentUser().role === 'operator';
  const distance = useFormatters().formatDistance(fleet.unassignedDistanceKm);
  return (
    <ScoreCard
      summary={fleet}
      range={range}
      title={t(isOwnDriving ? 'behavior.widgets.ownScore' : 'behavior.fleetScore')}
      detail={t('behavior.operatorCount', { count: fleet.operatorCount })}
      footnote={fleet.unassignedDistanceKm > 0 ? t('behavior.unassigned', { distance }) : undefined}
    />
  );
}

function NoOperators() {
  const { t } = useTranslation();
  const addAction = useAddAction('operators');
  return (
    <EmptyState
      compact
      icon="people-outline"
      title={t('behavior.empty.title')}
      message={t('behavior.empty.message')}
      action={addAction}
    />
  );
}

export function BehaviorScreen() {
  const { t } = useTranslation();
  const { formatDayRange } = useFormatters();
  const { range, periodControl } = useScorePeriod();
  const [order, setOrder] = useState<ScoreOrder>('lowest');
  const [isOrderSheetOpen, setIsOrderSheetOpen] = useState(false);
  // Null until the user types. From then on the field stays, however few operators match.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText?.trim() ?? '');
  const query = useBehaviorScores(range, { order, search });
  const scores = query.data?.scores ?? [];
  const isSearchable = searchText !== null || scores.length >= MIN_SEARCHABLE_OPERATOR_COUNT;

  const header = (
    <>
      {query.data && <FleetScoreCard fleet={query.data.fleet} range={range} />}
      {query.isPending && <ScoreCardSkeleton />}
      {isSearchable && (
        <SearchField
          value={searchText ?? ''}
          onChangeText={setSearchText}
          placeholder={t('behavior.search')}
        />
      )}
      {scores.length > 0 && (
        <SectionHeader
          title={t('behavior.operators')}
          link={{ label: t(`behavior.order.${order}`), onPress: () => setIsOrderSheetOpen(true) }}
        />
      )}
    </>
  );
  const noMatches = <EmptyState compact icon="search-outline" title={t('ui.noMatches')} />;

  return (
    <Screen
      title={t('behavior.title')}
      subtitle={formatDayRange(range)}
      actions={<ScoreRulesButton />}
      accessory={periodControl}
    >
      <PagedList
        query={query}
        data={scores}
        layout="rows"
        header={header}
        skeleton={<SkeletonGroup />}
        empty={search ? noMatches : <NoOperators />}
        keyExtractor={(score) => score.operatorId}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === scores.length - 1}>
            <ScoreRow score={item} range={range} />
          </CardRow>
        )}
      />
      <OptionSheet
        isOpen={isOrderSheetOpen}
        onClose={() => setIsOrderSheetOpen(false)}
        title={t('behavior.order.title')}
        options={ORDERS.map((value) => ({ value, label: t(`behavior.order.${value}`) }))}
        value={order}
        onChange={(value) => setOrder(value)}
      />
    </Screen>
  );
}
