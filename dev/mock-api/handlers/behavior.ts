import { mockAlerts } from '../data/alerts';
import { buildOperatorBehavior, mockScores } from '../data/behavior';
import { buildErrorResponse, http } from '../http';
import { matchesFilter, matchesSearch } from '../search';

export const behaviorHandlers = [
  http.get('/behavior', ({ query, response }) =>
    response(200).json({
      items: mockScores.value.filter((score) =>
        matchesSearch(query.get('search'), score.operatorName),
      ),
      nextCursor: null,
      fleet: {
        periodStart: '2027-01-02',
        score: 86,
        rating: 'good',
        previousScore: 83,
        distanceKm: 8412,
        harshCount: 23,
        speedingCount: 31,
        idleMinutes: 564,
        operatorCount: mockScores.value.length,
        unassignedDistanceKm: 0,
      },
    }),
  ),

  http.get('/behavior/rules', ({ response }) =>
    response(200).json({
      pointsByPenalty: {
        harsh_brake: 6,
        harsh_accel: 3,
        speeding: 8,
        critical_speeding: 16,
        idle: 0.2,
      },
      referenceDistanceKm: 100,
      minIdleMinutes: 10,
      minGoodScore: 85,
      minFairScore: 70,
    }),
  ),

  http.get('/behavior/{operator_id}', ({ params, response }) => {
    const score = mockScores.value.find(({ operatorId }) => operatorId === params.operator_id);
    if (!score) return response.untyped(buildErrorResponse(404, 'not_found'));
    return response(200).json(buildOperatorBehavior(score));
  }),

  http.get('/behavior/{operator_id}/events', ({ query, response }) => {
    const items = mockAlerts.value
      .filter(({ kind }) => kind === 'speeding' || kind === 'idle')
      .filter(({ kind }) => matchesFilter(query.get('penalty'), kind))
      .map((alert) => ({ alert, scoreLoss: alert.kind === 'speeding' ? 8 : 2 }));
    return response(200).json({ items, nextCursor: null });
  }),
];
