import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

import {
  getOperatorBehavior,
  getScoreRules,
  listBehaviorScores,
  listScoreEvents,
  type BehaviorQuery,
} from '@/services/endpoints/behavior';
import type { BehaviorPage, Penalty } from '@/types/api';
import type { DayRange } from '@/utils/days';

import { cursorPaging, selectItems } from './cursor-paging';
import { keepPreviousDataWithin } from './keep-previous-data';
import { useFormatters } from './use-formatters';

/** A score can change between two page requests, which can put an operator on both pages. */
function selectRanking(data: InfiniteData<BehaviorPage>) {
  return { fleet: data.pages[0].fleet, scores: uniqBy(selectItems(data), 'operatorId') };
}

export function useBehaviorScores(
  range: DayRange,
  filter: Pick<BehaviorQuery, 'order' | 'search' | 'limit'>,
) {
  const { getDayBounds } = useFormatters();
  const keyPrefix = ['behaviorScores', range];
  return useInfiniteQuery({
    queryKey: [...keyPrefix, filter],
    queryFn: ({ pageParam, signal }) =>
      listBehaviorScores({ ...getDayBounds(range), ...filter, cursor: pageParam }, signal),
    ...cursorPaging,
    select: selectRanking,
    placeholderData: keepPreviousDataWithin(keyPrefix),
    meta: { persist: !filter.search, resources: ['assets'] },
    subscribed: useIsFocused(),
  });
}

export function useOperatorBehavior(operatorId: string, range: DayRange) {
  const { getDayBounds } = useFormatters();
  return useQuery({
    queryKey: ['operatorBehavior', operatorId, range],
    queryFn: ({ signal }) => getOperatorBehavior(operatorId, getDayBounds(range), signal),
    meta: { resources: ['alerts', 'assets'] },
    subscribed: useIsFocused(),
  });
}

export function useScoreEvents(operatorId: string, range: DayRange, penalty: Penalty | null) {
  const { getDayBounds } = useFormatters();
  return useInfiniteQuery({
    queryKey: ['scoreEvents', operatorId, range, penalty],
    queryFn: ({ pageParam, signal }) =>
      listScoreEvents(operatorId, { ...getDayBounds(range), penalty, cursor: pageParam }, signal),
    ...cursorPaging,
    select: selectItems,
    meta: { resources: ['alerts'] },
    subscribed: useIsFocused(),
  });
}

export function useScoreRules() {
  return useQuery({ queryKey: ['scoreRules'], queryFn: ({ signal }) => getScoreRules(signal) });
}
