import './app-environment';

import {
  createNavigationContainerRef,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';

import { isTabOfRole, TABS_BY_ROLE } from '@/constants/tabs';
import { storedDeviceSettings, type DeviceSettings } from '@/context/device-settings';
import type { AppServices } from '@/context/services';
import { RootNavigator } from '@/navigation/root-navigator';
import { storedSession } from '@/services/session-store';
import type { CurrentUserRead, Role } from '@/types/api';
import type { RootStackParams, ScreenName } from '@/types/navigation';
import { buildCurrentUser, createMockSession } from '@dev/mock-api/data/sessions';

import { renderWithProviders } from './render-with-providers';
import { createTestServices } from './services';

interface RenderScreenOptions<Params> {
  params?: Params;
  /** Defaults to `manager`. */
  role?: Role;
  user?: Partial<CurrentUserRead>;
  deviceSettings?: Partial<DeviceSettings>;
  services?: Partial<AppServices>;
  /** Mounts the role's last tab below a pushed screen, for a test that goes back. */
  canGoBack?: boolean;
}

function buildTabsRoute(name: ScreenName, params?: object) {
  return { name: 'Tabs', state: { routes: [{ name, params }] } };
}

function buildInitialState(
  name: ScreenName,
  params: object | undefined,
  role: Role,
  canGoBack: boolean,
): InitialState {
  if (isTabOfRole(name, role)) return { routes: [buildTabsRoute(name, params)] };
  if (!canGoBack) return { routes: [{ name, params }] };
  const [lastTabName] = TABS_BY_ROLE[role].slice(-1);
  return { routes: [buildTabsRoute(lastTabName), { name, params }] };
}

/** Mounts the app's providers and navigators at screen `name`. `SignIn` starts signed out. */
export async function renderScreen<Name extends ScreenName | 'SignIn'>(
  name: Name,
  {
    params,
    role = 'manager',
    canGoBack = false,
    ...overrides
  }: RenderScreenOptions<RootStackParams[Name]> = {},
) {
  const services = { ...createTestServices(), ...overrides.services };
  const user = { ...buildCurrentUser(role), ...overrides.user };
  const navigation = createNavigationContainerRef<RootStackParams>();
  const initialState =
    name === 'SignIn' ? undefined : buildInitialState(name, params, role, canGoBack);

  if (name !== 'SignIn') await storedSession.save(createMockSession(user));
  if (overrides.deviceSettings) await storedDeviceSettings.save(overrides.deviceSettings);
  await renderWithProviders(
    <NavigationContainer ref={navigation} initialState={initialState}>
      <RootNavigator />
    </NavigationContainer>,
    services,
  );

  return { navigation, services, user };
}
