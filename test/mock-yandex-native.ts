// Import this file before react-native-yamap-plus, which looks up its native modules on load.
import { NativeModules } from 'react-native';

export const yamapModule = { init: jest.fn((_apiKey: string) => Promise.resolve()) };

Object.assign(NativeModules, {
  RTNYamapModule: yamapModule,
  RTNSearchModule: {},
  RTNSuggestsModule: {},
  RTNTransportModule: {},
});

// The test renderer has no native view tags, so the library's own function would always reject.
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(() => Promise.resolve('data:image/png;base64,AAAA')),
}));
