import type { OperatorRole } from '@/types/api';

export const OPERATOR_ROLES = ['operator', 'custodian', 'inspector'] satisfies OperatorRole[];
