import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = 8000;

/**
 * The API runs on the machine that serves the bundle. In a browser, the `apiBaseUrl` entry of
 * localStorage overrides that, which lets the end-to-end tests use a server of their own.
 */
export function getDevApiBaseUrl(): string {
  if (Platform.OS === 'web') {
    return localStorage.getItem('apiBaseUrl') ?? `http://${location.hostname}:${API_PORT}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}
