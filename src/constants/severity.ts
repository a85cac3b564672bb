import type { Severity } from '@/types/api';

/** Most severe first. */
export const SEVERITIES: readonly Severity[] = ['critical', 'warning', 'info'];
