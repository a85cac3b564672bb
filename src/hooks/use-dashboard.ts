import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getDashboard } from '@/services/endpoints/dashboard';

/** Status counts and distance change with nearly every position, so they are polled. */
const REFETCH_INTERVAL_MS = 10_000;

export function useDashboard() {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: ({ signal }) => getDashboard(signal),
    meta: { resources: ['alerts', 'assets'] },
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: isFocused,
  });
}
