import { useInfiniteQuery, useMutation, useQuery, type InfiniteData } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

import { useServices } from '@/context/services';
import {
  createReport,
  downloadReport,
  listRecentReports,
  listReportRecipients,
  listReportRows,
  shareReport,
  type ReportOrder,
} from '@/services/endpoints/reports';
import type { ReportRead, ReportRow, ReportType } from '@/types/api';
import type { DayRange } from '@/utils/days';

import { cursorPaging, selectItems } from './cursor-paging';
import { keepPreviousDataWithin } from './keep-previous-data';
import { useFormatters } from './use-formatters';

const RECENT_REPORT_COUNT = 10;

type RowPageParam = { reportId: string; cursor: string } | null;
type RowPage = Pick<ReportRead, 'id' | 'rows' | 'nextCursor'> & { report?: ReportRead };

const rowPaging: {
  initialPageParam: RowPageParam;
  getNextPageParam: (page: RowPage) => RowPageParam;
} = {
  initialPageParam: null,
  getNextPageParam: ({ id, nextCursor }) =>
    nextCursor ? { reportId: id, cursor: nextCursor } : null,
};

export function getReportRowKey({ vehicleId, day }: ReportRow): string {
  return `${vehicleId}:${day}`;
}

/** Today's figures can change between two page requests, which can put a row on both pages. */
function selectReport({ pages }: InfiniteData<RowPage>): ReportRead | undefined {
  const { report } = pages[0];
  const rows = pages.flatMap((page) => page.rows);
  return report && { ...report, rows: uniqBy(rows, getReportRowKey) };
}

/** `data.rows` holds the rows of all loaded pages. */
export function useReport(type: ReportType, range: DayRange, order: ReportOrder) {
  const { getDayBounds } = useFormatters();
  const keyPrefix = ['report', type, range];

  async function fetchPage(pageParam: RowPageParam, signal: AbortSignal): Promise<RowPage> {
    if (!pageParam) {
      const report = await createReport({ type, ...getDayBounds(range), ...order }, signal);
      return { id: report.id, rows: report.rows, nextCursor: report.nextCursor, report };
    }
    const { reportId, cursor } = pageParam;
    const { items, nextCursor } = await listReportRows(reportId, { ...order, cursor }, signal);
    return { id: reportId, rows: items, nextCursor };
  }

  return useInfiniteQuery({
    queryKey: [...keyPrefix, order],
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    ...rowPaging,
    select: selectReport,
    placeholderData: keepPreviousDataWithin(keyPrefix),
    meta: { resources: ['assets'] },
  });
}

export function useRecentReports() {
  return useQuery({
    queryKey: ['recentReports'],
    queryFn: ({ signal }) => listRecentReports(RECENT_REPORT_COUNT, signal),
    staleTime: 0,
  });
}

export function useReportRecipients(search: string) {
  return useInfiniteQuery({
    queryKey: ['reportRecipients', search],
    queryFn: ({ pageParam, signal }) => listReportRecipients({ search, cursor: pageParam }, signal),
    ...cursorPaging,
    select: selectItems,
    meta: { persist: false },
  });
}

export function useEmailReport(reportId: string, order: ReportOrder) {
  const { distanceUnit } = useFormatters();
  return useMutation({
    mutationFn: (recipientIds: string[]) =>
      shareReport(reportId, { ...order, distanceUnit, recipientIds }),
  });
}

/** Downloads the CSV and opens the phone's share sheet with it. */
export function useExportReport({ id, fileName }: ReportRead, order: ReportOrder) {
  const { distanceUnit } = useFormatters();
  const { fileSharing } = useServices();
  return useMutation({
    mutationFn: async () => {
      const content = await downloadReport(id, { ...order, distanceUnit });
      await fileSharing.shareFile({ name: fileName, mimeType: 'text/csv', content });
    },
  });
}
