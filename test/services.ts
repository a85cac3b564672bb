import type { AppServices } from '@/context/services';
import type { CacheStorage } from '@/services/query-cache';
import { MOCK_API_BASE_URL } from '@dev/mock-api/http';
import { createFakeNotificationService } from '@dev/notifications/fake-notification-service';

import { FakeMapView } from './fake-map-view';

function createMemoryStorage(): CacheStorage {
  const entries = new Map<string, string>();
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}

export function createTestServices(): AppServices {
  return {
    apiBaseUrl: MOCK_API_BASE_URL,
    MapView: FakeMapView,
    cacheStorage: createMemoryStorage(),
    notifications: createFakeNotificationService(),
    fileSharing: { shareFile: jest.fn(async () => {}) },
    photoPicker: { pickPhoto: jest.fn(async () => null) },
    crashReporter: { setUser: jest.fn(), reportError: jest.fn() },
  };
}
