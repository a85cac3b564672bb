import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { CommandType, DeviceProtocol, SpeedUnit } from '@/types/api';

export const DEVICE_PROTOCOLS = ['http', 'osmand', 'teltonika', 'gt06'] satisfies DeviceProtocol[];
export const SPEED_UNITS = ['knots', 'kmh', 'mps'] satisfies SpeedUnit[];

/** The server checks the format of `imei`. */
export function createDeviceSchema(t: TFunction) {
  return z.object({
    imei: z.string().trim().min(1, t('devices.form.imeiRequired')),
    model: z.string().trim().min(1, t('devices.form.modelRequired')),
    protocol: z.enum(DEVICE_PROTOCOLS),
    speedUnit: z.enum(SPEED_UNITS),
    supportedCommands: z.array(z.custom<CommandType>()),
    vehicleId: z.string().nullable(),
  });
}

export type DeviceValues = z.infer<ReturnType<typeof createDeviceSchema>>;
