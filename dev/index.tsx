import '@/i18n/intl-polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from '@/app';
import type { AppServices } from '@/context/services';

import { getDevApiBaseUrl } from './api-base-url';
import { SvgMapView } from './map/svg-map-view';

const services: AppServices = {
  apiBaseUrl: getDevApiBaseUrl(),
  MapView: SvgMapView,
  cacheStorage: AsyncStorage,
  crashReporter: { setUser: () => {}, reportError: console.error },
};

registerRootComponent(() => <App services={services} />);
