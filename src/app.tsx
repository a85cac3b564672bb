import '@/i18n';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/error-boundary';
import { ToastHost } from '@/components/ui';
import { fontAssets } from '@/constants/theme';
import { DeviceSettingsProvider } from '@/context/device-settings';
import { QueryProvider } from '@/context/query';
import { ServicesProvider, type AppServices } from '@/context/services';
import { SessionProvider } from '@/context/session';
import { SocketProvider } from '@/context/socket';
import { ThemeProvider } from '@/context/theme';
import { AppNavigation } from '@/navigation/app-navigation';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppProviders services={services}>
      <AppNavigation onReady={SplashScreen.hide} />
    </AppProviders>
  );
}

export function AppProviders({ services, children }: PropsWithChildren<AppProps>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <DeviceSettingsProvider>
              <ThemeProvider>
                <ErrorBoundary onError={services.crashReporter.reportError}>
                  <SessionProvider>
                    <QueryProvider>
                      <SocketProvider>{children}</SocketProvider>
                    </QueryProvider>
                  </SessionProvider>
                  <ToastHost />
                </ErrorBoundary>
              </ThemeProvider>
            </DeviceSettingsProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
