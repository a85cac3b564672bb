import type { OperatorRole, Role } from '@/types/api';

export const ROLES: Role[] = [
  'admin',
  'manager',
  'dispatcher',
  'operator',
  'custodian',
  'inspector',
];

export const OPERATOR_ROLES = ['operator', 'custodian', 'inspector'] satisfies OperatorRole[];
