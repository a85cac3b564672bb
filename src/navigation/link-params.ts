import { z } from 'zod';

import { OPERATOR_ROLES } from '@/constants/roles';
import type { ScreenName, ScreenParams } from '@/types/navigation';

type KeyOfUnion<Union> = Union extends object ? keyof Union : never;
type ParamName = KeyOfUnion<ScreenParams[ScreenName]>;

const MIN_DAY = '2000-01-01';
const MAX_DAY = '2099-12-31';

const idSchema = z.guid();
const daySchema = z.iso.date().refine((day) => MIN_DAY <= day && day <= MAX_DAY);

const PARAM_SCHEMAS = {
  alertId: idSchema,
  deviceId: idSchema,
  geofenceId: idSchema,
  operatorId: idSchema,
  tripId: idSchema,
  vehicleId: idSchema,
  date: daySchema,
  firstDay: daySchema,
  lastDay: daySchema,
  at: z.iso.datetime({ offset: true }),
  role: z.enum(OPERATOR_ROLES),
  focusSearch: z.boolean(),
} satisfies Record<ParamName, z.ZodType>;

const paramsSchema = z.object(PARAM_SCHEMAS).partial().optional();

/** Screens put their params into API paths and date arithmetic without another check. */
export function areLinkParamsValid(params: unknown): boolean {
  return paramsSchema.safeParse(params).success;
}
