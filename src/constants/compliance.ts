import type { ComplianceKind, ComplianceStatus } from '@/types/api';

import type { Tone } from './theme';

export const COMPLIANCE_KINDS: ComplianceKind[] = ['registration', 'insurance', 'inspection'];

export const COMPLIANCE_STATUS_TONES: Record<ComplianceStatus, Tone> = {
  expired: 'red',
  due_soon: 'amber',
  valid: 'green',
};
