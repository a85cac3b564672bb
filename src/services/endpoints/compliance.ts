import { apiClient } from '@/services/api-client';
import type {
  ComplianceItemCreate,
  ComplianceItemUpdate,
  ComplianceSummary,
  operations,
  PageComplianceItemRead,
} from '@/types/api';

export type ComplianceQuery = NonNullable<
  operations['list_compliance_items']['parameters']['query']
>;

export async function listComplianceItems(
  params: ComplianceQuery,
  signal: AbortSignal,
): Promise<PageComplianceItemRead> {
  const response = await apiClient.get<PageComplianceItemRead>('/compliance', { params, signal });
  return response.data;
}

export async function getComplianceSummary(signal: AbortSignal): Promise<ComplianceSummary> {
  const response = await apiClient.get<ComplianceSummary>('/compliance/summary', { signal });
  return response.data;
}

export async function createComplianceItem(request: ComplianceItemCreate): Promise<void> {
  await apiClient.post('/compliance', request);
}

export async function updateComplianceItem(
  itemId: string,
  request: ComplianceItemUpdate,
): Promise<void> {
  await apiClient.patch(`/compliance/${itemId}`, request);
}

export async function deleteComplianceItem(itemId: string): Promise<void> {
  await apiClient.delete(`/compliance/${itemId}`);
}
