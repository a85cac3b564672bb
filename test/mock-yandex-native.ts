import { NativeModules } from 'react-native';

/** Import this file before react-native-yamap-plus, which looks up its native modules on load. */
export const yamapModule = { init: jest.fn((_apiKey: string) => Promise.resolve()) };

export const viewShotModule = {
  captureRef: jest.fn(() => Promise.resolve('data:image/png;base64,AAAA')),
};

Object.assign(NativeModules, {
  RTNYamapModule: yamapModule,
  RTNSearchModule: {},
  RTNSuggestsModule: {},
  RTNTransportModule: {},
  RNViewShot: viewShotModule,
});
