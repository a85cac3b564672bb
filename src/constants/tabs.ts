import type { Role } from '@/types/api';
import type { ScreenName, TabName } from '@/types/navigation';

const FLEET_TABS: TabName[] = ['Dashboard', 'Alerts', 'LiveMap', 'Assets', 'More'];

export const TABS_BY_ROLE: Record<Role, TabName[]> = {
  admin: FLEET_TABS,
  manager: FLEET_TABS,
  dispatcher: FLEET_TABS,
  custodian: FLEET_TABS,
  operator: ['Dashboard', 'Alerts', 'LiveMap', 'Trips', 'Profile'],
  inspector: ['Dashboard', 'Compliance', 'Trips', 'Behavior', 'More'],
};

export const CENTER_TAB_INDEX = 2;

/** Screens without a back button, which are never pushed onto the stack. */
export const TAB_ONLY_SCREENS: ScreenName[] = ['Dashboard', 'LiveMap', 'Assets', 'More'];

export function isTabOfRole(name: ScreenName, role: Role): name is TabName {
  return TABS_BY_ROLE[role].some((tabName) => tabName === name);
}
