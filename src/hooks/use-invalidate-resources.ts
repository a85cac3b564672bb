import { useQueryClient } from '@tanstack/react-query';

import { invalidateResources, type Resource } from '@/services/query-cache';

/** Returns a mutation's `onSuccess` callback, which refetches every query that shows `resources`. */
export function useInvalidateResources(...resources: Resource[]): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateResources(queryClient, resources);
}
