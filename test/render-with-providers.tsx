import './app-environment';

import { renderAsync } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import type { ReactElement } from 'react';

import { AppProviders } from '@/app';
import { fontAssets } from '@/constants/theme';

import { createTestServices } from './services';

export async function renderWithProviders(
  element: ReactElement,
  services = createTestServices(),
): Promise<void> {
  await loadAsync(fontAssets);
  await renderAsync(element, {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
}
