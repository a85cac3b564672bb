// Imported by each test that mounts the app: sets up the clock, the mock API and module-level state.
import './clock';
import './mock-server';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { apiReachability } from '@/services/connectivity';

import { FakeWebSocket } from './fake-web-socket';

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction((notify) => void act(notify));

Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(async () => {
  FakeWebSocket.instances = [];
  apiReachability.set(true);
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});
