import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useSession } from '@/context/session';
import { useAppTheme } from '@/hooks/use-app-theme';

import { buildLinking } from './linking';
import { RootNavigator } from './root-navigator';

export function AppNavigation({ onReady }: { onReady: () => void }) {
  const { user } = useSession();
  const theme = useAppTheme();
  const linking = useMemo(() => buildLinking(user), [user]);

  return (
    <NavigationContainer
      theme={theme.navigation}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => onReady()}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
