import { useQuery } from '@tanstack/react-query';

import { usePermission } from '@/context/session';
import { getAlertSummary } from '@/services/endpoints/alerts';

/** Undefined until loaded, and for a user who cannot acknowledge and so could never clear it. */
export function useUnacknowledgedAlertCount(): number | undefined {
  const canAcknowledge = usePermission('acknowledge_alerts');
  const { data } = useQuery({
    queryKey: ['alertSummary'],
    queryFn: ({ signal }) => getAlertSummary(signal),
    enabled: canAcknowledge,
    meta: { resources: ['alerts'] },
  });
  return data?.unacknowledgedCount;
}
