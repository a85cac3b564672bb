// Import before expo-notifications: the libraries' own JavaScript then runs on these native modules.
import { DeviceEventEmitter } from 'react-native';

const BACKGROUND_TASK_STATUS_AVAILABLE = 2;
const TASK_EVENT_NAME = 'TaskManager.executeTask';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const getLastNotificationResponse = jest.fn();
const emitterMethods = { addListener: () => {}, removeListeners: () => {} };

export const nativeModules = {
  ExpoBackgroundTask: {
    getStatusAsync: async () => BACKGROUND_TASK_STATUS_AVAILABLE,
    registerTaskAsync: jest.fn(),
    unregisterTaskAsync: jest.fn(),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(),
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: jest.fn() },
  ExpoNotificationScheduler: { scheduleNotificationAsync: jest.fn() },
  ExpoNotificationsEmitter: {
    ...emitterMethods,
    getLastNotificationResponse,
    clearLastNotificationResponse: () => getLastNotificationResponse.mockReset(),
  },
  ExpoNotificationsHandlerModule: { ...emitterMethods, handleNotificationAsync: jest.fn() },
  ExpoTaskManager: {
    ...emitterMethods,
    EVENT_NAME: TASK_EVENT_NAME,
    isTaskRegisteredAsync: jest.fn(async () => false),
    notifyTaskFinishedAsync: jest.fn(),
  },
};

// Expo's runtime registers native modules here.
globalThis.expo.modules = { ...globalThis.expo.modules, ...nativeModules };

/** Runs the task as the system does, and resolves to its `BackgroundTaskResult`. */
export function runBackgroundTask(taskName: string): Promise<number> {
  return new Promise((resolve) => {
    nativeModules.ExpoTaskManager.notifyTaskFinishedAsync.mockImplementationOnce((_, { result }) =>
      resolve(result),
    );
    DeviceEventEmitter.emit(TASK_EVENT_NAME, { executionInfo: { taskName } });
  });
}
