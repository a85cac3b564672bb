import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { createStoredValue } from '@/services/stored-value';
import type { DistanceUnit } from '@/types/api';

import { useRequiredContext } from './use-required-context';

/** Preferences of this phone. They outlast a sign-out. */
export interface DeviceSettings {
  appearance: 'system' | 'light' | 'dark';
  /** Null uses the workspace's unit. */
  distanceUnit: DistanceUnit | null;
}

interface DeviceSettingsContextValue extends DeviceSettings {
  updateDeviceSettings: (changes: Partial<DeviceSettings>) => void;
}

const DEFAULT_SETTINGS: DeviceSettings = { appearance: 'system', distanceUnit: null };

export const storedDeviceSettings = createStoredValue<Partial<DeviceSettings>>('device-settings');

const DeviceSettingsContext = createContext<DeviceSettingsContextValue | null>(null);

/** Renders nothing until the stored settings are loaded. */
export function DeviceSettingsProvider({ children }: PropsWithChildren) {
  const [settings, setSettings] = useState<DeviceSettings | null>(null);

  useEffect(() => {
    void storedDeviceSettings
      .load()
      .then((stored) => setSettings({ ...DEFAULT_SETTINGS, ...stored }));
  }, []);

  const value = useMemo(
    () =>
      settings && {
        ...settings,
        updateDeviceSettings(changes: Partial<DeviceSettings>) {
          const nextSettings = { ...settings, ...changes };
          setSettings(nextSettings);
          void storedDeviceSettings.save(nextSettings);
        },
      },
    [settings],
  );

  return value && <DeviceSettingsContext value={value}>{children}</DeviceSettingsContext>;
}

export function useDeviceSettings(): DeviceSettingsContextValue {
  return useRequiredContext(DeviceSettingsContext, 'DeviceSettingsProvider');
}
