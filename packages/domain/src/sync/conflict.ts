import { v5 as createNameBasedId } from 'uuid';

import type { Instant } from '../calendar/index.ts';
import type { Fields } from '../tables/index.ts';
import type { SyncOperation } from './operation.ts';
import type { ConflictFields } from './serverTables.ts';

export interface NewConflict {
  id: string;
  fields: ConflictFields;
}

interface AuthoredValues {
  values: Fields;
  userId: string;
}

/** The id derives from the discarded write, so merging it again after a restore lists it once. */
export function describeConflict(
  kind: ConflictFields['kind'],
  { table, rowId }: SyncOperation,
  kept: AuthoredValues,
  discarded: AuthoredValues & { updatedAt: Instant },
): NewConflict {
  return {
    id: createNameBasedId(JSON.stringify([kind, discarded.values, discarded.updatedAt]), rowId),
    fields: {
      kind,
      tableName: table,
      rowId,
      keptValues: kept.values,
      keptBy: kept.userId,
      discardedValues: discarded.values,
      discardedBy: discarded.userId,
    },
  };
}
