import { apiClient } from '@/services/api-client';
import type {
  BehaviorPage,
  operations,
  OperatorBehavior,
  PageScoreEvent,
  ScoreRules,
} from '@/types/api';

export type BehaviorQuery = operations['list_behavior_scores']['parameters']['query'];

export async function listBehaviorScores(
  params: BehaviorQuery,
  signal: AbortSignal,
): Promise<BehaviorPage> {
  const response = await apiClient.get<BehaviorPage>('/behavior', { params, signal });
  return response.data;
}

export async function getScoreRules(signal: AbortSignal): Promise<ScoreRules> {
  const response = await apiClient.get<ScoreRules>('/behavior/rules', { signal });
  return response.data;
}

export async function getOperatorBehavior(
  operatorId: string,
  params: operations['get_operator_behavior']['parameters']['query'],
  signal: AbortSignal,
): Promise<OperatorBehavior> {
  const url = `/behavior/${operatorId}`;
  const response = await apiClient.get<OperatorBehavior>(url, { params, signal });
  return response.data;
}

export async function listScoreEvents(
  operatorId: string,
  params: operations['list_score_events']['parameters']['query'],
  signal: AbortSignal,
): Promise<PageScoreEvent> {
  const url = `/behavior/${operatorId}/events`;
  const response = await apiClient.get<PageScoreEvent>(url, { params, signal });
  return response.data;
}
