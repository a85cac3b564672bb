import type { ReportRead, ReportRecipient, ReportRow, ReportType } from '@/types/api';

const MEASURES = {
  tripCount: 41,
  distanceKm: 612.44,
  drivingS: 45_000,
  idleS: 3900,
  alertCount: 3,
};

export const REPORT_RECIPIENTS: ReportRecipient[] = [
  { id: 'user-manager', name: 'Maya Okafor', email: 'maya@lakeshore.example', role: 'manager' },
  { id: 'user-inspector', name: 'Ines Duarte', email: 'ines@lakeshore.example', role: 'inspector' },
];

export function buildReportRow(overrides: Partial<ReportRow> = {}): ReportRow {
  return {
    ...MEASURES,
    vehicleId: 'vehicle-1',
    vehicleName: 'Van 07',
    plate: 'BKTR 482',
    day: null,
    utilisationPercent: 34,
    usedDayCount: 1,
    firstStartAt: '2027-01-03T12:05:00Z',
    lastStopAt: '2027-01-04T05:00:00Z',
    maxSpeedKmh: 96,
    ...overrides,
  };
}

export function buildReport(type: ReportType, overrides: Partial<ReportRead> = {}): ReportRead {
  const activityFields = { day: '2027-01-03', utilisationPercent: null };
  const noMeasures = { tripCount: 0, distanceKm: 0, drivingS: 0, idleS: 0, alertCount: 0 };
  return {
    id: `report-${type}`,
    type,
    from: '2027-01-02T05:00:00Z',
    to: '2027-01-04T05:00:00Z',
    firstDay: '2027-01-02',
    lastDay: '2027-01-03',
    createdBy: 'user-manager',
    openedAt: '2027-01-04T14:00:00Z',
    fileName: `${type}-2027-01-02-to-2027-01-03.csv`,
    totals: { ...MEASURES, vehicleCount: 1, elapsedS: 172_800, utilisationPercent: 28.3 },
    chartInterval: 'day',
    chart: [
      { ...noMeasures, firstDay: '2027-01-02', lastDay: '2027-01-02' },
      { ...MEASURES, firstDay: '2027-01-03', lastDay: '2027-01-03' },
    ],
    rows: [buildReportRow(type === 'activity' ? activityFields : {})],
    nextCursor: null,
    ...overrides,
  };
}
