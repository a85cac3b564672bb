import { useMemo } from 'react';

import { useDeviceSettings } from '@/context/device-settings';
import { useSession } from '@/context/session';
import { createFormatters, type Formatters } from '@/utils/formatters';

/** Returns formatters for the user's distance unit and the workspace's time zone. */
export function useFormatters(): Formatters {
  // A closing sheet outlives its screen, so it can render once more after the session has ended.
  const workspace = useSession().user?.workspace;
  const distanceUnit = useDeviceSettings().distanceUnit ?? workspace?.distanceUnit ?? 'km';
  const timeZone = workspace?.timezone ?? 'UTC';
  return useMemo(() => createFormatters(distanceUnit, timeZone), [distanceUnit, timeZone]);
}
