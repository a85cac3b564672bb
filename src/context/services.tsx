import { createContext } from 'react';

import type { CrashReporter } from '@/services/crash-reporter';
import type { FileSharing } from '@/services/file-sharing';
import type { NotificationService } from '@/services/notifications/notification-service';
import type { PhotoPicker } from '@/services/photo-picker';
import type { CacheStorage } from '@/services/query-cache';
import type { MapViewComponent } from '@/types/map';

import { useRequiredContext } from './use-required-context';

/** The dependencies that an entry point injects into `App`. */
export interface AppServices {
  apiBaseUrl: string;
  MapView: MapViewComponent;
  cacheStorage: CacheStorage;
  crashReporter: CrashReporter;
  fileSharing: FileSharing;
  notifications: NotificationService;
  photoPicker: PhotoPicker;
}

const ServicesContext = createContext<AppServices | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
