import type { UseQueryResult } from '@tanstack/react-query';

import { QueryState, Screen, ScrollContent, SkeletonGroup } from '@/components/ui';

/** Stands in for an edit form while its record is loading or has failed to load. */
export function FormPlaceholder({ title, query }: { title: string; query: UseQueryResult }) {
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryState query={query} skeleton={<SkeletonGroup count={3} />} />
      </ScrollContent>
    </Screen>
  );
}
