import { createContext } from 'react';

import type { CrashReporter } from '@/services/crash-reporter';
import type { CacheStorage } from '@/services/query-cache';
import type { MapViewComponent } from '@/types/map';

import { useRequiredContext } from './use-required-context';

/** The dependencies that an entry point injects into `App`. */
export interface AppServices {
  apiBaseUrl: string;
  MapView: MapViewComponent;
  cacheStorage: CacheStorage;
  crashReporter: CrashReporter;
}

const ServicesContext = createContext<AppServices | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
