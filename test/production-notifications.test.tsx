// A .tsx file, so that it runs on both platforms' implementations of expo-notifications.
import './app-environment';
import { nativeModules, runBackgroundTask } from './mock-notifications-native';

import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { DeviceEventEmitter, Platform } from 'react-native';

import { storedDeviceSettings } from '@/context/device-settings';
import { defineMissedAlertTask } from '@/missed-alert-task';
import {
  createExpoNotificationService,
  MISSED_ALERT_TASK,
} from '@/services/notifications/expo-notification-service';
import { endSession, storedSession } from '@/services/session-store';
import { buildAlert, mockAlerts } from '@dev/mock-api/data/alerts';
import { buildCurrentUser, createMockSession } from '@dev/mock-api/data/sessions';

import { disconnectApi, failRequests, mockServer } from './mock-server';
import { createTestServices } from './services';

const NOTIFICATION = {
  id: 'alert-1',
  alertId: 'alert-1',
  severity: 'critical',
  title: 'Van 07: Entered Rail Yard',
  body: 'King St W',
  isSilent: false,
} as const;
const NATIVE_NOTIFICATION = { request: { content: { dataString: '{"alertId":"alert-1"}' } } };
const FUTURE_TIMESTAMP = '2100-01-01T00:00:00.000Z';

const { ExpoBackgroundTask, ExpoNotificationPermissionsModule, ExpoTaskManager } = nativeModules;
const { scheduleNotificationAsync } = nativeModules.ExpoNotificationScheduler;

const service = createExpoNotificationService();
defineMissedAlertTask({ ...createTestServices(), notifications: service });
jest.spyOn(console, 'debug').mockImplementation();

beforeEach(async () => {
  jest.clearAllMocks();
  await endSession();
});

describe('service', () => {
  it('creates an Android channel for each severity', async () => {
    await service.register();

    const { calls } = nativeModules.ExpoNotificationChannelManager.setNotificationChannelAsync.mock;
    expect(calls.map(([channelId]) => channelId)).toEqual(
      Platform.select({ android: ['critical', 'warning', 'info'], ios: [] }),
    );
  });

  it('asks for permission only once', async () => {
    await service.register();
    await service.register();

    expect(ExpoNotificationPermissionsModule.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('schedules the background check', async () => {
    await service.register();

    expect(ExpoBackgroundTask.registerTaskAsync).toHaveBeenCalledWith('check-missed-alerts', {
      minimumInterval: 15,
    });
  });

  it("delivers immediately on the severity's channel", async () => {
    await service.showAlert(NOTIFICATION);

    expect(scheduleNotificationAsync).toHaveBeenCalledWith(
      'alert-1',
      expect.objectContaining({ data: { alertId: 'alert-1' }, sound: true }),
      Platform.OS === 'android' ? { type: 'channel', channelId: 'critical' } : null,
    );
  });

  it('delivers nothing without permission', async () => {
    ExpoNotificationPermissionsModule.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await service.showAlert(NOTIFICATION);

    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('shows a banner while the app is in the foreground', async () => {
    DeviceEventEmitter.emit('onHandleNotification', { id: '1', notification: NATIVE_NOTIFICATION });

    await waitFor(() =>
      expect(
        nativeModules.ExpoNotificationsHandlerModule.handleNotificationAsync,
      ).toHaveBeenCalledWith('1', expect.objectContaining({ shouldShowBanner: true })),
    );
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    const unsubscribe = service.onOpen(listener);

    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', {
      notification: NATIVE_NOTIFICATION,
    });
    unsubscribe();

    expect(listener.mock.calls).toEqual([['alert-1']]);
  });

  it('reports the tap that launched the app only once', () => {
    nativeModules.ExpoNotificationsEmitter.getLastNotificationResponse.mockReturnValue({
      notification: NATIVE_NOTIFICATION,
    });
    const listener = jest.fn();

    const subscriptions = [service.onOpen(listener), service.onOpen(listener)];
    subscriptions.forEach((unsubscribe) => unsubscribe());

    expect(listener.mock.calls).toEqual([['alert-1']]);
  });
});

describe('background check', () => {
  beforeEach(async () => {
    await storedSession.save(createMockSession(buildCurrentUser('dispatcher')));
    await runBackgroundTask(MISSED_ALERT_TASK);
    mockAlerts.value = [
      buildAlert({ kind: 'speeding', value: 72, limit: 48.28, raisedAt: FUTURE_TIMESTAMP }),
    ];
  });

  it('notifies of a missed alert once', async () => {
    await runBackgroundTask(MISSED_ALERT_TASK);
    await runBackgroundTask(MISSED_ALERT_TASK);

    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it("uses the phone's distance unit", async () => {
    await storedDeviceSettings.save({ distanceUnit: 'mi' });

    await runBackgroundTask(MISSED_ALERT_TASK);

    expect(scheduleNotificationAsync.mock.lastCall[1].title).toBe('Van 07: 45 mph in a 30 zone');
  });

  it('keeps an alert for the next run when the server is unreachable', async () => {
    disconnectApi();
    expect(await runBackgroundTask(MISSED_ALERT_TASK)).toBe(BackgroundTaskResult.Failed);
    mockServer.resetHandlers();

    await runBackgroundTask(MISSED_ALERT_TASK);

    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('only clears the notifications after sign-out', async () => {
    await endSession();

    await runBackgroundTask(MISSED_ALERT_TASK);

    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
    expect(nativeModules.ExpoNotificationPresenter.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('unregisters itself when the session is revoked', async () => {
    ExpoTaskManager.isTaskRegisteredAsync.mockResolvedValueOnce(true);
    failRequests('get', '/notifications/missed-alerts', { status: 401, code: 'unauthorized' });

    await runBackgroundTask(MISSED_ALERT_TASK);

    expect(ExpoBackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('check-missed-alerts');
  });
});
