import type { ReactNode } from 'react';

import { QueryState, ScrollContent } from '@/components/ui';
import { useCurrentUserQuery } from '@/hooks/use-current-user-query';

interface AccountContentProps {
  children: ReactNode;
  /** Runs on pull-to-refresh, in addition to the reload of the signed-in user. */
  onRefresh?: () => Promise<unknown>;
}

/** The body of a screen that reads the session's stored user, and so has no loading state. */
export function AccountContent({ children, onRefresh }: AccountContentProps) {
  const userQuery = useCurrentUserQuery();
  return (
    <ScrollContent onRefresh={() => Promise.all([userQuery.refetch(), onRefresh?.()])}>
      {userQuery.data && <QueryState query={userQuery} />}
      {children}
    </ScrollContent>
  );
}
