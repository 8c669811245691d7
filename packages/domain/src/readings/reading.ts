import { z } from 'zod';

import { calendarDateSchema, instantSchema } from '../calendar/index.ts';
import { latitudeSchema, longitudeSchema } from '../herd/index.ts';
import { defineTable, FIELD_POLICY, type RowOf } from '../tables/index.ts';
import { idSchema, notesSchema } from '../text/index.ts';
import { READING_STATUSES, READING_TYPES, TROUGH_SCORES } from './vocabulary.ts';

export const readingTable = defineTable({
  name: 'readings',
  fields: z.strictObject({
    type: z.enum(READING_TYPES),
    animalId: idSchema.nullable().default(null),
    lotId: idSchema.nullable().default(null),
    paddockId: idSchema.nullable().default(null),
    score: z.enum(TROUGH_SCORES, 'reading_outcome_required').nullable().default(null),
    status: z.enum(READING_STATUSES, 'reading_outcome_required').nullable().default(null),
    notes: notesSchema.default(''),
    /** `lat`, `lng` and `accuracyM` are all null for a reading with no usable GPS fix. */
    lat: latitudeSchema.nullable().default(null),
    lng: longitudeSchema.nullable().default(null),
    accuracyM: z.number().nonnegative().nullable().default(null),
    takenAt: instantSchema,
    /** The farm-local date of `takenAt`. */
    date: calendarDateSchema,
    /** When the problem that this reading reports was marked resolved. */
    resolvedAt: instantSchema.nullable().default(null),
  }),
  references: { animalId: ['animals'], lotId: ['lots'], paddockId: ['paddocks'] },
  immutableFields: ['type', 'lat', 'lng', 'accuracyM', 'takenAt', 'date'],
  ...FIELD_POLICY,
});
export type Reading = RowOf<typeof readingTable>;
export type ReadingTarget = Pick<Reading, 'animalId' | 'lotId' | 'paddockId'>;

/** An animal reading needs its animal. Any other needs a lot or a paddock. */
export function hasRequiredTarget(reading: Pick<Reading, 'type'> & ReadingTarget): boolean {
  return reading.type === 'animal'
    ? reading.animalId !== null
    : reading.lotId !== null || reading.paddockId !== null;
}
