import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { more } from '@/i18n/en/more';
import type { Permission } from '@/types/api';

import { ExpiredDocumentsPill } from './expired-documents-pill';

export interface MenuItem {
  screen: keyof typeof more.items;
  icon: IconName;
  tone?: Tone;
  /** Without one, the item is shown to every role. */
  permission?: Permission;
  /** Rendered before the chevron. */
  Badge?: ComponentType;
}

export const MENU_SECTIONS: { name: keyof typeof more.sections; items: MenuItem[] }[] = [
  {
    name: 'operations',
    items: [
      { screen: 'Trips', icon: 'trail-sign-outline', permission: 'view_trips' },
      { screen: 'Geofences', icon: 'shapes-outline', permission: 'edit_geofences' },
      {
        screen: 'ProtectedTrips',
        icon: 'shield-checkmark-outline',
        permission: 'view_protected_trips',
      },
    ],
  },
  {
    name: 'review',
    items: [
      { screen: 'Behavior', icon: 'speedometer-outline', permission: 'view_behavior' },
      {
        screen: 'Compliance',
        icon: 'document-text-outline',
        permission: 'view_compliance',
        Badge: ExpiredDocumentsPill,
      },
      { screen: 'Reports', icon: 'bar-chart-outline', permission: 'view_reports' },
    ],
  },
];

/** The untitled last card, which ends with Sign out. */
export const ACCOUNT_ITEMS: MenuItem[] = [
  { screen: 'Users', icon: 'people-outline', tone: 'grey', permission: 'view_users' },
  { screen: 'Settings', icon: 'settings-outline', tone: 'grey' },
];
