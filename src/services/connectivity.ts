import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { createObservable } from '@/utils/observable';

// NetInfo's default reachability probe calls a third-party host. `configure` drops existing
// listeners, so it runs on import, before the crash reporter subscribes.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** False from a request's network error until the next response. */
export const apiReachability = createObservable(true);

/** Reports the app state and the network state to TanStack Query, where the socket reads them too. */
export function startConnectivityMonitor(): void {
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    // iOS reports `inactive` while the app is still visible, for example under a system dialog.
    const reportState = (state: AppStateStatus) => setFocused(state !== 'background');
    // iOS mounts the whole app for a background task, and emits no change event then.
    reportState(AppState.currentState);
    const subscription = AppState.addEventListener('change', reportState);
    return () => subscription.remove();
  });
}
