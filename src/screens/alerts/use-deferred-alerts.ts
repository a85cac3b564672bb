import { useMemo, useState } from 'react';

import type { AlertList } from '@/hooks/use-alerts';

/**
 * While `isPaused`, leaves out the alerts that arrive, so that no row moves under the user's
 * finger. Changes to visible alerts and further pages still apply.
 */
export function useDeferredAlerts(
  list: AlertList | undefined,
  isPaused: boolean,
): AlertList & { deferredCount: number } {
  const [snapshot, setSnapshot] = useState(list);
  const isLoading = !list || !snapshot;
  if (snapshot !== list && (!isPaused || isLoading)) setSnapshot(list);

  return useMemo(() => {
    const { alerts = [], selection = null } = list ?? {};
    if (!selection || !snapshot?.selection) return { alerts, selection, deferredCount: 0 };

    const { raisedUntil } = snapshot.selection;
    const snapshotIds = new Set(snapshot.alerts.map(({ id }) => id));
    const visibleAlerts = alerts.filter(
      ({ id, raisedAt }) => snapshotIds.has(id) || Date.parse(raisedAt) <= Date.parse(raisedUntil),
    );
    return {
      alerts: visibleAlerts,
      selection: { ...selection, raisedUntil },
      deferredCount: alerts.length - visibleAlerts.length,
    };
  }, [list, snapshot]);
}
