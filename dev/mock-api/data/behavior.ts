import type { BehaviorScore, Deduction, OperatorBehavior } from '@/types/api';

import { createMockStore } from '../store';

export function buildBehaviorScore(overrides: Partial<BehaviorScore> = {}): BehaviorScore {
  return {
    operatorId: 'operator-1',
    operatorName: 'Dev Raman',
    periodStart: '2027-01-02',
    score: 90,
    rating: 'good',
    previousScore: 86,
    distanceKm: 100,
    harshCount: 0,
    speedingCount: 1,
    idleMinutes: 10,
    ...overrides,
  };
}

const DEDUCTIONS: Deduction[] = [
  { penalty: 'speeding', quantity: 1, points: 8, scoreLoss: 8 },
  { penalty: 'idle', quantity: 10, points: 2, scoreLoss: 2 },
];

export function buildOperatorBehavior(score: BehaviorScore): OperatorBehavior {
  return {
    ...score,
    trendInterval: 'day',
    trend: [
      { firstDay: '2027-01-02', lastDay: '2027-01-02', score: null, rating: null },
      { firstDay: '2027-01-03', lastDay: '2027-01-03', score: 90, rating: 'good' },
    ],
    deductions: score.score === null ? [] : DEDUCTIONS,
  };
}

export const mockScores = createMockStore(() => [
  buildBehaviorScore({
    operatorId: 'operator-2',
    operatorName: 'Lena Kovac',
    score: 54,
    rating: 'poor',
    previousScore: 61,
    harshCount: 8,
    speedingCount: 11,
    idleMinutes: 96,
  }),
  buildBehaviorScore(),
]);
