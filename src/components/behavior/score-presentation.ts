import { minutesInHour } from 'date-fns/constants';

import type { Tone } from '@/constants/theme';
import { i18n } from '@/i18n';
import type { BehaviorScore, ScoreRating } from '@/types/api';
import { formatNumber, type Measurement } from '@/utils/numbers';

export const MAX_SCORE = 100;
const MAX_IDLE_FIGURE_MINUTES = 99;

export const RATING_TONES: Record<ScoreRating, Tone> = {
  good: 'green',
  fair: 'amber',
  poor: 'red',
};

/** The fields that an operator's score and the fleet's have in common. */
export type ScoreSummary = Omit<BehaviorScore, 'operatorId' | 'operatorName'>;

/** Null unless both the period and the one before it have a score. */
export function getScoreChange({ score, previousScore }: ScoreSummary) {
  if (score === null || previousScore === null) return null;
  const count = Math.abs(score - previousScore);
  if (count === 0) return { count, direction: 'same', tone: 'grey', icon: 'remove' } as const;
  return score > previousScore
    ? ({ count, direction: 'up', tone: 'green', icon: 'trending-up' } as const)
    : ({ count, direction: 'down', tone: 'red', icon: 'trending-down' } as const);
}

/** "96 min" or "9.4 h". */
export function getIdleFigure(idleMinutes: number): Measurement {
  if (idleMinutes <= MAX_IDLE_FIGURE_MINUTES) {
    return { value: formatNumber(idleMinutes), unit: i18n.t('format.durationUnit.minute') };
  }
  const value = formatNumber(idleMinutes / minutesInHour, 1);
  return { value, unit: i18n.t('format.durationUnit.hour') };
}
