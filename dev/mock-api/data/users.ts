import { ROLES } from '@/constants/roles';
import type { UserRead } from '@/types/api';

import { createMockStore } from '../store';
import { buildCurrentUser } from './sessions';

export const mockUsers = createMockStore<UserRead[]>(() =>
  ROLES.map(buildCurrentUser).map(({ id, name, email, role }) => ({
    id,
    name,
    email,
    role,
    active: true,
  })),
);
