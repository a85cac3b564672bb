import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { isTabOfRole, TAB_ONLY_SCREENS } from '@/constants/tabs';
import { useCurrentUser } from '@/context/session';
import type { ScreenName, ScreenParams } from '@/types/navigation';

type OpenScreen = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends ScreenParams[Name] ? [ScreenParams[Name]?] : [ScreenParams[Name]]
) => void;

/**
 * Returns a function that opens any screen. From a tab it switches to another of the role's tabs.
 * From a pushed screen it pushes, so that Back returns to where the user was.
 */
export function useOpenScreen(): OpenScreen {
  const navigation = useNavigation();
  const { role } = useCurrentUser();

  return useCallback<OpenScreen>(
    (name, ...[params]) => {
      const state = navigation.getState();
      const isOnPushedScreen = state?.type === 'stack' && state.index > 0;
      const shouldSwitchTab =
        TAB_ONLY_SCREENS.includes(name) || (isTabOfRole(name, role) && !isOnPushedScreen);
      navigation.dispatch(
        shouldSwitchTab
          ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
          : CommonActions.navigate(name, params),
      );
    },
    [navigation, role],
  );
}
