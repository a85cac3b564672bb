import './app-environment';
import './mock-notifications-native';
import './mock-yandex-native';

import { renderAsync, screen } from '@testing-library/react-native';
import SqliteStorage from 'expo-sqlite/kv-store';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import accounts from '@dev/accounts.json';

import { fillField, pressButton } from './interactions';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: {
      scheme: 'roadstead',
      version: '1.0.0',
      extra: {
        apiBaseUrl: 'https://api.roadstead.test/',
        yandexMapsApiKey: 'map-key',
        bugsnagApiKey: '0123456789abcdef0123456789abcdef',
      },
    },
  },
}));

jest.mock('expo-sqlite/kv-store', () => ({
  getItem: jest.fn(async () => null),
  setItem: jest.fn(async () => {}),
  removeItem: jest.fn(async () => {}),
}));

const registerComponentSpy = jest.spyOn(AppRegistry, 'registerComponent');
jest.spyOn(console, 'debug').mockImplementation();
jest.requireActual('../index');

it('signs in and reads the SQLite cache with the production services', async () => {
  const [[, getRootComponent]] = registerComponentSpy.mock.calls.slice(-1);
  await renderAsync(createElement(getRootComponent()));

  await fillField('Work e-mail', 'maya@lakeshore.example');
  await fillField('Password', accounts.password);
  await pressButton('Sign in');

  expect(await screen.findByText('Active vehicles')).toBeOnTheScreen();
  expect(SqliteStorage.getItem).toHaveBeenCalledWith('query-cache');
});
