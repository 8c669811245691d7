import { z } from 'zod';

import { reportedPermissionsSchema, ROLES, subscriptionSchema } from '../access/index.ts';
import { instantSchema } from '../calendar/index.ts';
import { idSchema, nameSchema } from '../text/index.ts';
import { STATE_CODES, TIME_ZONES } from './states.ts';

export const DEFAULT_CARCASS_YIELD_PERCENT = 50;
export const MAX_AREA_HA = 5_000_000;

export const areaHaSchema = z
  .number('number_invalid')
  .positive('area_out_of_range')
  .max(MAX_AREA_HA, 'area_out_of_range');

export const farmSchema = z.object({
  id: idSchema,
  name: nameSchema,
  city: nameSchema,
  state: z.enum(STATE_CODES, 'required'),
  areaHa: areaHaSchema,
  timeZone: z.enum(TIME_ZONES, 'required'),
  carcassYieldPercent: z
    .number('number_invalid')
    .min(35, 'yield_out_of_range')
    .max(70, 'yield_out_of_range'),
  ownerId: idSchema,
  createdAt: instantSchema,
});
export type Farm = z.infer<typeof farmSchema>;

/**
 * A farm as one of its members sees it. `coverage` is the owner's subscription. A value that a newer
 * server added gets a fallback, because refusing it would stop sign-in and sync on an older app.
 */
export const memberFarmSchema = farmSchema.extend({
  timeZone: farmSchema.shape.timeZone.catch('America/Sao_Paulo'),
  role: z.enum(ROLES).catch('field'),
  permissions: reportedPermissionsSchema,
  coverage: subscriptionSchema,
  /** When the member last joined or got new permissions. The first release did not store it. */
  grantedAt: instantSchema.optional(),
});
export type MemberFarm = z.infer<typeof memberFarmSchema>;

/** With an `id` from the phone, repeating a request whose response was lost creates one farm. */
export const createFarmRequestSchema = farmSchema
  .omit({ ownerId: true, createdAt: true })
  .partial({ id: true, timeZone: true, carcassYieldPercent: true });
export type CreateFarmRequest = z.infer<typeof createFarmRequestSchema>;

export const farmSettingsSchema = farmSchema.omit({ id: true, ownerId: true, createdAt: true });
export type FarmSettings = z.infer<typeof farmSettingsSchema>;

export const updateFarmRequestSchema = farmSettingsSchema.partial();
export type UpdateFarmRequest = z.infer<typeof updateFarmRequestSchema>;

export const farmListResponseSchema = z.object({
  farms: z.array(memberFarmSchema),
  subscription: subscriptionSchema,
});
export type FarmListResponse = z.infer<typeof farmListResponseSchema>;
