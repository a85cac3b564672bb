import type { LinkingOptions } from '@react-navigation/native';

import { isTabOfRole } from '@/constants/tabs';
import type { CurrentUserRead } from '@/types/api';
import type { RootStackParams } from '@/types/navigation';

import { getStackRoutes, ROUTES, type RouteDefinition } from './routes';

type LinkingConfig = LinkingOptions<RootStackParams>['config'];

function buildPathMap(routes: RouteDefinition[]) {
  return Object.fromEntries(routes.map(({ name, path, parse }) => [name, { path, parse }]));
}

/** A link to one of the role's tabs selects that tab. Any other screen opens above the tabs. */
function buildSignedInConfig(user: CurrentUserRead): LinkingConfig {
  const tabRoutes = ROUTES.filter(({ name }) => isTabOfRole(name, user.role));
  const stackRoutes = getStackRoutes(user).filter((route) => !tabRoutes.includes(route));
  return {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: buildPathMap(tabRoutes) }, ...buildPathMap(stackRoutes) },
  };
}

export function buildLinking(user: CurrentUserRead | null): LinkingOptions<RootStackParams> {
  return {
    prefixes: ['roadstead://'],
    config: user ? buildSignedInConfig(user) : { screens: { SignIn: '' } },
  };
}
