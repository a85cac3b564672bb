import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useCurrentUser, useSession } from '@/context/session';
import {
  useAlertNotifications,
  useNotificationRegistration,
} from '@/hooks/use-alert-notifications';
import { useSessionSync } from '@/hooks/use-session-sync';
import { SignInScreen } from '@/screens/sign-in/sign-in-screen';
import type { RootStackParams, ScreenName } from '@/types/navigation';

import { getStackRoutes } from './routes';
import { SCREENS } from './screens';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParams>();

// On iOS 26 a swipe anywhere goes back by default, which conflicts with panning a map or a chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator() {
  const { user } = useSession();
  useNotificationRegistration();
  // Modal sheets render at this provider, so it sits inside every context that they use.
  return (
    <BottomSheetModalProvider>
      {user ? <SignedInStack /> : <SignedOutStack />}
    </BottomSheetModalProvider>
  );
}

function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack() {
  const user = useCurrentUser();
  useSessionSync();
  useAlertNotifications();

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {getStackRoutes(user).map(({ name }) => renderStackScreen(name))}
    </Stack.Navigator>
  );
}

function renderStackScreen<Name extends ScreenName>(name: Name) {
  return <Stack.Screen key={name} name={name} component={SCREENS[name]} />;
}
