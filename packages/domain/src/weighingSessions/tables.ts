import { z } from 'zod';

import { calendarDateSchema, instantSchema } from '../calendar/index.ts';
import { defineTable, FIELD_POLICY, type RowOf, type TableDefinition } from '../tables/index.ts';
import { idSchema } from '../text/index.ts';
import { draftRangesSchema } from './drafting.ts';

export const sessionSettingsSchema = z.strictObject({
  /** The lot that is expected at the chute. Animals of any lot may be weighed. */
  lotId: idSchema.nullable(),
  isAutoSaveEnabled: z.boolean(),
  isWeightSpoken: z.boolean(),
  draftRanges: draftRangesSchema,
});
export type SessionSettings = z.infer<typeof sessionSettingsSchema>;

export const DEFAULT_SESSION_SETTINGS: SessionSettings = {
  lotId: null,
  isAutoSaveEnabled: false,
  isWeightSpoken: false,
  draftRanges: [],
};

export const weighingSessionTable = defineTable({
  name: 'weighingSessions',
  fields: sessionSettingsSchema.extend({
    /** The farm-local date on which the session started. */
    date: calendarDateSchema,
    endedAt: instantSchema.nullable().default(null),
  }),
  references: { lotId: ['lots'] },
  immutableFields: ['date'],
  ...FIELD_POLICY,
});
export type WeighingSession = RowOf<typeof weighingSessionTable>;

export const WEIGHING_SESSION_TABLES: readonly TableDefinition[] = [weighingSessionTable];
