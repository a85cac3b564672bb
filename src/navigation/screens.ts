import type { FunctionComponent } from 'react';

import { DashboardScreen } from '@/screens/dashboard/dashboard-screen';
import { LiveMapScreen } from '@/screens/live-map/live-map-screen';
import { MoreScreen } from '@/screens/more/more-screen';
import type { ScreenName, ScreenProps } from '@/types/navigation';

type ScreenRegistry = { [Name in ScreenName]?: () => FunctionComponent<ScreenProps<Name>> };

/** Each entry is a `getComponent` function. Paths and permissions are in `routes.ts`. */
export const SCREENS: ScreenRegistry = {
  Dashboard: () => DashboardScreen,
  LiveMap: () => LiveMapScreen,
  More: () => MoreScreen,
};
