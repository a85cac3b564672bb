import '@/i18n/intl-polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { App } from '@/app';
import type { AppServices } from '@/context/services';
import { systemFileSharing } from '@/services/file-sharing';
import { systemPhotoPicker } from '@/services/photo-picker';

import { getDevApiBaseUrl } from './api-base-url';
import { browserFileSharing } from './browser-file-sharing';
import { browserPhotoPicker } from './browser-photo-picker';
import { SvgMapView } from './map/svg-map-view';
import { createFakeNotificationService } from './notifications/fake-notification-service';
import { NotificationBanner } from './notifications/notification-banner';
import { installNotificationCommands } from './notifications/notification-commands';

// In a browser, single sign-on ends in a popup that loads this entry and returns its URL.
maybeCompleteAuthSession();

const notifications = createFakeNotificationService();
installNotificationCommands(notifications);

const services: AppServices = {
  apiBaseUrl: getDevApiBaseUrl(),
  MapView: SvgMapView,
  cacheStorage: AsyncStorage,
  notifications,
  fileSharing: Platform.OS === 'web' ? browserFileSharing : systemFileSharing,
  photoPicker: Platform.OS === 'web' ? browserPhotoPicker : systemPhotoPicker,
  crashReporter: { setUser: () => {}, reportError: console.error },
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <NotificationBanner service={notifications} />
  </>
));
