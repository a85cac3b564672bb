// Imported by each test that mounts the app: starts the mock API and resets module-level state.
import './mock-server';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { apiReachability } from '@/services/connectivity';

import { FakeWebSocket } from './fake-web-socket';

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction((notify) => void act(notify));

// Cache expiry timers would otherwise keep the Jest process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => global.setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => global.setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// The tab navigator sets state from a timer of its own, which no test can wrap in `act`.
const logError = console.error;
console.error = (...values: unknown[]) => {
  const [message, componentName] = values;
  const isTabTimerWarning = componentName === 'BottomTabView' && String(message).includes('act(');
  if (!isTabTimerWarning) logError(...values);
};

Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(async () => {
  FakeWebSocket.instances = [];
  apiReachability.set(true);
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.useRealTimers();
});
