import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { setNetworkConnected } from '@test/device-events';
import { renderWithProviders } from '@test/render-with-providers';

import { VehiclePhoto } from './vehicle-photo';

const PHOTO_URL = '/vehicles/1/photo?v=7';

it('keeps the photo in the disk cache', async () => {
  await renderWithProviders(<VehiclePhoto photoUrl={PHOTO_URL} />);

  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('memory-disk');
});

it('draws the full size over the size that lists have cached', async () => {
  await renderWithProviders(<VehiclePhoto photoUrl={PHOTO_URL} size="full" />);

  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)).toEqual([
    'https://api.roadstead.test/vehicles/1/photo?v=7&size=list',
    'https://api.roadstead.test/vehicles/1/photo?v=7&size=full',
  ]);
});

it.each([
  ['onError', true],
  ['onLoad', false],
])('after %s offline, reloads on reconnect: %s', async (eventName, isReloadExpected) => {
  await renderWithProviders(<VehiclePhoto photoUrl={PHOTO_URL} />);
  await setNetworkConnected(false);
  act(() => screen.UNSAFE_getByType(Image).props[eventName]());
  const offlineInstance = screen.UNSAFE_getByType(Image).instance;

  await setNetworkConnected(true);

  expect(screen.UNSAFE_getByType(Image).instance !== offlineInstance).toBe(isReloadExpected);
});
