import { apiClient } from '@/services/api-client';
import type {
  operations,
  PageReportRecipient,
  PageReportRow,
  PageReportSummary,
  ReportColumn,
  ReportCreate,
  ReportRead,
  ReportShare,
  ReportShareResult,
} from '@/types/api';

/** A year of activity is over 10 MB of CSV. */
const EXPORT_TIMEOUT_MS = 60_000;
const BYTE_ORDER_MARK = '\uFEFF';

export interface ReportOrder {
  sort: ReportColumn;
  descending: boolean;
}

export async function listRecentReports(
  limit: number,
  signal: AbortSignal,
): Promise<PageReportSummary> {
  const params = { limit };
  const response = await apiClient.get<PageReportSummary>('/reports', { params, signal });
  return response.data;
}

/** Idempotent: the same type and range give the same report, with current figures. */
export async function createReport(
  request: ReportCreate,
  signal: AbortSignal,
): Promise<ReportRead> {
  const response = await apiClient.post<ReportRead>('/reports', request, { signal });
  return response.data;
}

export async function listReportRows(
  reportId: string,
  params: operations['list_report_rows']['parameters']['query'],
  signal: AbortSignal,
): Promise<PageReportRow> {
  const url = `/reports/${reportId}/rows`;
  const response = await apiClient.get<PageReportRow>(url, { params, signal });
  return response.data;
}

export async function downloadReport(
  reportId: string,
  params: operations['download_report']['parameters']['query'],
): Promise<string> {
  const url = `/reports/${reportId}/csv`;
  const { data } = await apiClient.get<string>(url, { params, timeout: EXPORT_TIMEOUT_MS });
  // Some platforms' text decoders drop the mark, which Excel needs to detect UTF-8.
  return data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data;
}

export async function listReportRecipients(
  params: operations['list_report_recipients']['parameters']['query'],
  signal: AbortSignal,
): Promise<PageReportRecipient> {
  const url = '/reports/recipients';
  const response = await apiClient.get<PageReportRecipient>(url, { params, signal });
  return response.data;
}

export async function shareReport(
  reportId: string,
  request: ReportShare,
): Promise<ReportShareResult> {
  const response = await apiClient.post<ReportShareResult>(`/reports/${reportId}/share`, request, {
    timeout: EXPORT_TIMEOUT_MS,
  });
  return response.data;
}
