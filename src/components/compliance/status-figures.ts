import { COMPLIANCE_STATUS_TONES } from '@/constants/compliance';
import { i18n } from '@/i18n';
import type { ComplianceStatus, ComplianceSummary } from '@/types/api';
import { formatNumber } from '@/utils/numbers';

function buildFigure(status: ComplianceStatus, count: number) {
  return {
    status,
    value: formatNumber(count),
    label: i18n.t(`compliance.statuses.${status}`),
    tone: COMPLIANCE_STATUS_TONES[status],
  };
}

/** Returns the `Figure` props of each status, most urgent first. */
export function buildStatusFigures({ expiredCount, dueSoonCount, validCount }: ComplianceSummary) {
  return [
    buildFigure('expired', expiredCount),
    buildFigure('due_soon', dueSoonCount),
    buildFigure('valid', validCount),
  ];
}
