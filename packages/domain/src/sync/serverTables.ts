import { z } from 'zod';

import { defineTable, type RowOf, SERVER_WRITTEN_POLICY } from '../tables/index.ts';

/** The name of each user who has been a member of the farm. The row id is the user's id. */
export const authorTable = defineTable({
  name: 'authors',
  fields: z.strictObject({ name: z.string() }),
  ...SERVER_WRITTEN_POLICY,
});

/** Values that a merge did not keep. A phone receives a conflict only if it reads `tableName`. */
export const conflictTable = defineTable({
  name: 'conflicts',
  fields: z.strictObject({
    kind: z.enum(['concurrentEdit', 'deleted', 'duplicate']),
    tableName: z.string(),
    rowId: z.string(),
    keptValues: z.record(z.string(), z.unknown()),
    keptBy: z.string(),
    discardedValues: z.record(z.string(), z.unknown()),
    discardedBy: z.string(),
  }),
  ...SERVER_WRITTEN_POLICY,
});
export type Conflict = RowOf<typeof conflictTable>;
export type ConflictFields = z.infer<typeof conflictTable.fields>;
