import '@/i18n/intl-polyfills';

import { registerRootComponent } from 'expo';
import SqliteStorage from 'expo-sqlite/kv-store';
import { createElement } from 'react';

import { App } from '@/app';
import { createYandexMapView } from '@/components/map/yandex/yandex-map-view';
import type { AppServices } from '@/context/services';
import { defineMissedAlertTask } from '@/missed-alert-task';
import { getAppConfig } from '@/services/app-config';
import { createBugsnagReporter } from '@/services/crash-reporter';
import { systemFileSharing } from '@/services/file-sharing';
import { createExpoNotificationService } from '@/services/notifications/expo-notification-service';
import { systemPhotoPicker } from '@/services/photo-picker';

const config = getAppConfig();

const services: AppServices = {
  apiBaseUrl: config.apiBaseUrl,
  crashReporter: createBugsnagReporter(config.bugsnagApiKey),
  MapView: createYandexMapView(config.yandexMapsApiKey),
  cacheStorage: SqliteStorage,
  notifications: createExpoNotificationService(),
  fileSharing: systemFileSharing,
  photoPicker: systemPhotoPicker,
};

defineMissedAlertTask(services);
registerRootComponent(() => createElement(App, { services }));
