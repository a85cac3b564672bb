import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { isTabOfRole } from '@/constants/tabs';
import type { CurrentUserRead } from '@/types/api';
import type { RootStackParams } from '@/types/navigation';

import { areLinkParamsValid } from './link-params';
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

/** An unknown path, a forbidden screen and a malformed param all open the first screen instead. */
function resolvePath(path: string, config: LinkingConfig) {
  const state = getStateFromPath(path, config);
  const isValid = state && areLinkParamsValid(findFocusedRoute(state)?.params);
  return isValid ? state : getStateFromPath('', config);
}

export function buildLinking(user: CurrentUserRead | null): LinkingOptions<RootStackParams> {
  const config = user ? buildSignedInConfig(user) : { screens: { SignIn: '' } };
  return {
    prefixes: ['roadstead://'],
    config,
    getStateFromPath: (path) => resolvePath(path, config),
  };
}
